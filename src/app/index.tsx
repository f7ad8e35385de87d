export { ProfilePickerScreen as default } from '../components/profile/ProfilePickerScreen';
