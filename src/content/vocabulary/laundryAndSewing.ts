import type { Topic } from './topic';

/** Washing, drying and ironing, the care of clothes and shoes, and sewing. */
export const LAUNDRY_AND_SEWING: Topic = [
  {
    category: 'household',
    kinds: 'laundry supplies',
    entries: `
    laundry detergent, detergent, washing powder, laundry soap, laundry powder, laundry liquid, washing liquid,
      soap powder, non-bio; brands: Persil, Ariel, Omo, Daz, Woolite, Purex, Cold Power, Biozet, Dreft, Gain?, Surf?,
      Bold?, Tide, Dynamo?, Arm & Hammer?, Fairy Non Bio, Seventh Generation?, Ecover?, Radiant?; for: wash clothes,
      laundry
    laundry pods, washing pods, washing capsules, washing tablets, laundry capsules, detergent pods;
      brands: Tide pods, Ariel pods; kinds: laundry detergent
    fabric softener, fabric conditioner, softener; brands: Downy, Lenor, Comfort?, Snuggle?, Cuddly?
    scent boosters, scent beads, scent booster beads, fragrance booster; brands: Unstopables
    dryer sheets, tumble dryer sheets; brands: Bounce?; for: static
    dryer balls
    color catchers, colour catchers
    stain remover, stain stick, spot remover, prewash spray, laundry booster, stain and odor remover,
      stain and odour remover, pre-treater, stain treatment; brands: OxiClean, Vanish, Napisan, Sard, Shout?, Preen,
      Spray 'n Wash, Tide pen, Tide to Go, Dr Beckmann; for: spill, stain, wine stain, get a stain out, grease stain
    spray starch, laundry starch, ironing spray, starch?
    laundry basket, laundry hamper, hamper, washing basket, clothes basket, clothes hamper, linen basket, laundry bin
    laundry bag, delicates bag, mesh wash bag
    clothespins, clothes pegs, pegs, washing pegs, laundry pegs; for: hang washing
    clothesline, washing line; for: dry clothes, hang washing
    rotary airer, rotary clothesline, Hills hoist, whirligig; kinds: clothesline
    drying rack, clothes airer, clothes horse, airer, laundry rack; for: dry clothes, wet clothes, dry washing,
      dry laundry
    iron, steam iron, clothes iron, smoothing iron, flat iron?, pressing iron; brands: Rowenta, Sunbeam?, Tefal?;
      kinds: appliances; for: creases, wrinkles, ironing, press clothes, wrinkled shirt, creased
    ironing board, ironing table
    trouser press, pants press; for: creases
    ironing board cover
    garment steamer, clothes steamer, fabric steamer, steamer?; brands: Steamery; kinds: appliances; for: creases,
      wrinkles
    lint roller, lint remover, lint brush, sticky roller; for: pet hair, fluff, dog hair, cat hair, fur, lint
    fabric shaver, bobble remover, lint shaver, defuzzer; for: pilling
    clothes brush
    fabric dye, clothes dye; brands: Dylon, Rit
    hangers, coat hangers, clothes hangers; for: hang clothes
    garment bag, suit bag, suit carrier, suit cover, dress bag
    vacuum storage bags, space bags, space saver bags
    clothes rack, clothes rail, garment rack, hanging rail
    washing machine, clothes washer, washer?, front loader, top loader, washer dryer; brands: Maytag;
      kinds: large appliances; for: wash clothes
    tumble dryer, clothes dryer, dryer, drier, tumble drier; kinds: large appliances; for: dry clothes
    mangle, wringer`,
  },
  {
    category: 'household',
    entries: `
    shoe care, shoe cleaning kit, shoeshine kit; kinds: cleaning supplies
    shoe polish, boot polish, shoe cream, dubbin, blacking, polish?, shoe shine; brands: Kiwi?; kinds: shoe care;
      for: shine shoes
    shoe brush, suede brush, boot brush; kinds: shoe care
    shoehorn; kinds: shoe care
    shoe trees, shoe stretchers, boot shapers; kinds: shoe care
    waterproofing spray, suede protector, fabric protector; brands: Scotchgard, Nikwax; kinds: shoe care
    shoe rack, shoe organizer, shoe organiser, shoe tidy; kinds: furniture`,
  },
  {
    category: 'household',
    kinds: 'sewing supplies',
    entries: `
    sewing kit, sewing box, mending kit, sewing basket, needle and thread, workbasket, workbox; for: mend,
      loose button, rip, hem, sew a button, fix clothes
    sewing machine; brands: Janome, Bernina, Pfaff, Singer?, Brother?, Elna, Husqvarna Viking
    serger, overlocker; kinds: sewing machine
    safety pins, nappy pins, diaper pins
    straight pins, dressmaking pins, sewing pins, pins?
    spare buttons, buttons
    zippers, zips, zip fasteners, slide fasteners
    snap fasteners, press studs, poppers?, snaps?
    hooks and eyes
    velcro, hook and loop tape, velcro strips
    elastic, sewing elastic
    needle threader
    darning needles, bodkin
    rotary cutter
    interfacing, interlining
    embroidery machine; kinds: sewing machine
    bobbins, spools, reels?
    seam ripper, unpicker, stitch ripper, quick unpick
    fabric scissors, dressmaking scissors, sewing scissors, dressmaking shears, pinking shears; kinds: scissors
    tailor's chalk, dressmaker's chalk
    sewing patterns, dress patterns
    iron-on patches, mending patches, patches?
    hemming tape, hem tape; brands: Wundaweb, Stitch Witchery
    bias binding, bias tape
    batting, wadding, fiberfill, fibrefill
    dress form, dressmaker's dummy, tailor's dummy, mannequin, manikin`,
  },
];
