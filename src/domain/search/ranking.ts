/**
 * The ranking, best first. Each word of a query fits an item in one of these ways, and the item ranks by its weakest
 * word, unless the query as a whole earns it more. Equals are in name order.
 */
export const FIT = {
  /** Whole query: the name as typed. */
  wholeName: 18,
  /** Whole query: the name of the item's container or space. "box 1" for what is in Box 1. */
  inNamedPlace: 17,
  /** "pen" for Red pen. */
  thingAsTyped: 16,
  /** "flashlight" for Torch, "vacuum" for Dyson V8. */
  sameThing: 15,
  /** "tools" for Hammer. */
  sortOfThing: 14,
  /** Whole query: "pen" for Pen refills or Pencil. */
  startOfName: 13,
  /** "battery" or "batteries" for Spare battery charger. */
  wholeWord: 12,
  /** "vest" for Tank top, "headache" for Aspirin. */
  likelyThing: 11,
  /** "tablets" for Nurofen, after any iPad. */
  sortOfLikelyThing: 10,
  /** "pen" for Blue pencil. */
  startOfWord: 9,
  /** "flashl" for Torch. */
  halfTypedThing: 8,
  /** "sofa" for Couch cushions. */
  mentionedThing: 7,
  /** "torch" for Blowtorch. */
  insideWord: 6,
  /** A word of the memo, place or category, or another name for one. */
  besideName: 5,
  /** The start of such a word, as written. */
  startBesideName: 4,
  /** The start of another name for one: "flashl" for a memo with "torch". */
  halfTypedBesideName: 3,
  /** "pens" for a memo with "opens", or "box 1" for Box 12. */
  fragment: 2,
  /** Only ever a close match: a rival brand, or the broader kind of thing. */
  related: 1,
  none: 0,
} as const;

export type Fit = (typeof FIT)[keyof typeof FIT];

export const WEAKEST_RESULT = FIT.fragment;
