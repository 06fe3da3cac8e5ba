// Browsers scroll a focused element into view by default.
export { ScrollView as FormScrollView } from 'react-native';
