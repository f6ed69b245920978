// The package's types omit this documented path, which leaves out its SVG indicators.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
