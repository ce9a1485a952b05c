import type { Topic } from './topic';

/** Interchangeable words that describe a thing, or say whose it is. */
export const DESCRIBING_WORDS: Topic = [
  {
    role: 'description',
    entries: `
    gray, grey
    fancy, posh, formal
    everyday, daily
    university, uni, college
    work, office?, business
    house, home
    family, household?
    flexible, bendy
    digital
    natural
    sensitive
    organic
    strong, heavy-duty, sturdy
    soft
    fresh
    coarse, rough
    color, colour
    colored, coloured
    multicolored, multicoloured, colorful, colourful, rainbow
    purple, violet
    beige, tan?, fawn
    burgundy, maroon
    turquoise, teal, aqua
    navy, dark blue, navy blue
    light blue, pale blue, sky blue, baby blue
    light green, pale green
    light gray, light grey, pale gray, pale grey
    light pink, pale pink, baby pink
    light brown, light beige
    gold, golden
    clear, transparent, see-through
    striped, stripy, stripey
    spotted, spotty, polka dot, dotted
    plaid, tartan, checked, checkered, chequered
    floral, flowery, flowered
    spare, extra, backup, reserve, replacement
    big, large, huge, giant, jumbo
    small, little, mini, tiny, miniature
    old, vintage, retro
    new, brand new, unused
    used, secondhand, pre-owned, preloved
    broken, damaged, faulty, busted
    favorite, favourite, fave
    miscellaneous, misc, assorted, various, sundry, odds and ends, bits and bobs
    kids, children, childrens, kiddie
    mom, mum, mother, mummy, mommy, mam, mama
    dad, father, daddy, papa
    grandma, granny, nan, grandmother, nana, nanna, gran
    grandpa, grandad, granddad, grandfather, gramps
    aunt, auntie, aunty
    husband, hubby
    women's, ladies, woman
    men's, gents, man
    guest, visitor
    wool, woollen, woolly, woolen, wooly
    wooden, wood, timber?
    metal, metallic
    aluminum, aluminium
    stainless steel, stainless
    ceramic, porcelain, earthenware, stoneware
    wicker, rattan
    faux leather, leatherette, pleather, vegan leather
    plexiglass, perspex, lucite, Plexiglas
    artificial, fake, faux, imitation, synthetic
    fluffy, fuzzy, furry
    cozy, cosy
    cordless, wireless
    corded, wired
    battery-powered, battery-operated
    folding, foldable, collapsible, fold-up, foldaway
    inflatable, blow-up
    portable, handheld
    extendable, extending, telescopic, expandable
    disposable, single-use, throwaway
    reusable, washable
    water-resistant, waterproof?, rainproof, weatherproof
    non-slip, anti-slip, non-skid
    non-stick
    all-in-one, all in 1
    non-drowsy
    lite, low-fat, reduced-fat
    self-adhesive, sticky?, stick-on
    clip-on
    plug-in
    iron-on
    built-in, fitted?
    scented, fragranced, perfumed
    unscented, fragrance-free
    round, circular
    rectangular, oblong
    outdoor, outside, exterior
    indoor, inside, interior
    handmade, homemade
    personalized, personalised, monogrammed
    birthday, bday
    upper, top?
    lower, bottom
    middle, center, centre
    back, rear
    one, 1
    two, 2
    three, 3
    four, 4
    five, 5
    six, 6
    seven, 7
    eight, 8
    nine, 9
    ten, 10
    eleven, 11
    twelve, 12`,
  },
];
