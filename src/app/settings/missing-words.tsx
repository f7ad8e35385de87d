export { MissingWordsScreen as default } from '../../components/settings/missing-words/MissingWordsScreen';
