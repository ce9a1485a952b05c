const FLOOR =
  /^(?:(?:up|down)stairs|(?:ground|first|second|third|fourth|\d(?:st|nd|rd|th)|main|top|middle|bottom|upper|lower|garden|attic|basement) (?:floor|level)|floor \d)$/i;
const WHOLE_HOME = /^(?:(?:my|our|the|main) )?(?:home|house|apartment|flat)(?: inventory)?$|^(?:all items|inventory)$/i;
const IN_OR_OUT = /^(?:in|out)(?:side|doors)$/i;

export const namesSecondHome = (name: string): boolean =>
  /\b(?:cabin|cottage|chalet|farmhouse|(?:lake|beach|holiday|vacation|guest) (?:house|home))$/i.test(name);

export const namesWholeHome = (name: string): boolean => WHOLE_HOME.test(name);

/** A basement is a space, and may have rooms of its own too. */
export const namesFloorOrBasement = (name: string): boolean => /^basement$/i.test(name) || namesFloor(name);

export const namesFloor = (name: string): boolean => FLOOR.test(name);

/** "Home", "Upstairs" and "Outside" hold rooms. */
export const namesLevelAboveRooms = (name: string): boolean =>
  namesWholeHome(name) || namesFloor(name) || IN_OR_OUT.test(name);
