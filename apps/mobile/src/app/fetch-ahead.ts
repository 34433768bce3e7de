/** A phone has all of the app on its disk. */
export const FetchAhead = () => null;
