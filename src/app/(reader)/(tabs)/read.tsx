export { ReadHomeScreen as default } from '../../../components/read-home/ReadHomeScreen';
