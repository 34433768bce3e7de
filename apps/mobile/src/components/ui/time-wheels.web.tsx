// The wheel picker can't scroll to its value in a browser, where times are typed instead.
export const TimeWheels = null;
