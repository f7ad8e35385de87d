export { PracticeScreen as default } from '../../../components/word-card/PracticeScreen';
