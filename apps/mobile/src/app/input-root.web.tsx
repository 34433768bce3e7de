// A browser needs neither.
export { Fragment as InputRoot } from 'react';
