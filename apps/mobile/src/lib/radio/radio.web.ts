export { standInRadio as radio } from './stand-in-radio';
