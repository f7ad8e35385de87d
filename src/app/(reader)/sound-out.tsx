export { SoundOutScreen as default } from '../../components/sound-out/SoundOutScreen';
