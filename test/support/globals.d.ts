/** Defined by the environment of the "node" Jest project. */
declare function setTimeZone(timeZone: string): void;
