import type { Kind } from './index';

/** Words before the main noun that tell what a thing is for. */
export const TELLING_WORDS: readonly (readonly [Kind, string])[] = [
  [
    'household',
    `cleaning, laundry, washing, ironing, dusting, dishwasher, vacuum, mop, toilet, bathroom, plumbing, electrical, DIY,
    drill, curtain, drain, mildew, allergy, cough, antiseptic, antibacterial, disinfecting, sewing, gardening`,
  ],
  [
    'seasonal',
    `Christmas, Xmas, Halloween, Easter, Thanksgiving, Hanukkah, Diwali, Ramadan, Eid, Passover, Advent, Santa, festive,
    holiday, Valentine, winter, summer, autumn, ski, skiing, snow, snowboard, snowboarding, beach, thermal, mosquito`,
  ],
  [
    'stationery',
    `stationery, office, craft, crafting, art, drawing, sketching, calligraphy, scrapbooking, origami, watercolor,
    watercolour, knitting, crochet, embroidery, whiteboard, laminating, filing, writing`,
  ],
  [
    'cosmetics',
    `makeup, cosmetic, beauty, skincare, skin, face, facial, lip, eye, eyebrow, brow, lash, eyelash, eyeshadow,
    cheek, blush, concealer, foundation, contour, hair, scalp, beard, shaving, shave, grooming, nail, cuticle, manicure,
    pedicure, body, acne, cleansing, exfoliating, moisturizing, moisturising, tanning, waxing, perfume, deodorant,
    sunscreen, eyeliner, dental, toiletry`,
  ],
  ['kitchenware', 'kitchen, cooking, baking, serving, pastry, piping, icing, cocktail, cutlery, utensil, sushi'],
  ['storageBox', 'keepsake, souvenir, memento, heirloom, childhood, commemorative, collectible, packing'],
  ['none', 'dog, puppy, cat, kitten, pet, hamster, aquarium, toy, doll, car, bike, bicycle, guitar, camera, laptop'],
];

/** Words that may follow the main noun without being it: "Lipstick red", "Knife set". Numbers are skipped as well. */
export const TRAILING_WORDS = `
  red, orange, yellow, green, blue, navy, purple, pink, brown, beige, black, white, gray, grey, gold, silver, teal,
  nude, clear, dark, matte, striped, big, large, medium, small, mini, long, thick, thin, size, xs, s, m, l, xl, xxl,
  single, double, queen, king, twin, travel, new, old, used, spare, spares, extra, backup, unopened, broken, assorted,
  mixed, misc, various, other, etc, wool, cotton, silk, leather, plastic, wooden, metal, steel, stainless, ceramic,
  aa, aaa, led, x, pcs, piece, pieces, ml, oz, g, kg, mm, cm, inch, w, v, set, sets, kit, kits, pack, packs,
  multipack, pair, pairs, bundle, refill, refills, sample, samples, supplies, accessories, gear, stuff, things, items,
  products, equipment, electric, cordless, rechargeable, disposable, waterproof, lined, plain, scented`;

/** Nouns that take the category of what they hold or fit: "Pen tray", "Shampoo bottle", "Blender attachments". */
export const HOLDERS = `
  holder, case, box, bag, pouch, bottle, tube, tin, tub, roll, stick, tray, rack, stand, caddy, organizer, organiser,
  dispenser, container, basket, cover, lid, head, blade, bit, attachment, cartridge, filter, pod, capsule, tablet,
  spray, powder, liquid, gel, pad`;

/** Nouns that only count or hold what follows "of": "Box of candles", unlike "Photo of the house". */
export const AMOUNTS = `
  box, bag, pack, packet, package, set, pair, roll, bottle, jar, tin, can, tub, tube, carton, case, crate, bin, basket,
  bucket, bundle, bunch, stack, pile, ream, sheet, pad, book, ball, spool, reel, skein, bar, stick, piece, pot, sack,
  loaf, lot, couple, assortment, string`;
