export { TypeWordScreen as default } from '../../components/keyboard/TypeWordScreen';
