export { VoiceScreen as default } from '../../components/settings/voice/VoiceScreen';
