// The sheet library's input calls a method that react-native-web lacks, and a browser needs no lifting.
export { TextInput as SheetInput } from 'react-native';
