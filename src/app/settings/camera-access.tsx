export { CameraAccessScreen as default } from '../../components/capture/CameraAccessScreen';
