export { WordCardScreen as default } from '../../../components/word-card/WordCardScreen';
