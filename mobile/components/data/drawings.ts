// One module, loaded on first use. Metro would load what two of them share, react-native-svg, at every start.
export { default as QRCode } from 'react-native-qrcode-svg';
export { ChartCanvas } from './ChartCanvas';
