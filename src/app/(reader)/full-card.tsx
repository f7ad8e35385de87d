export { FullCardScreen as default } from '../../components/word-card/FullCardScreen';
