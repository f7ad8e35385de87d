export { CameraScreen as default } from '../../components/capture/CameraScreen';
