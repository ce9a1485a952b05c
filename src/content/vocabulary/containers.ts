import type { Topic } from './topic';

/** What things are kept in and on. */
export const CONTAINERS: Topic = [
  {
    category: 'storageBox',
    entries: `
    storage box, storage container
    storage bin, storage tote, storage tub, plastic tote, plastic bin, plastic tub, plastic box;
      brands: Sterilite, Really Useful Box, Samla; kinds: storage box
    cardboard boxes, cardboard cartons; kinds: box, packing supplies
    shoeboxes; kinds: box
    archive box, banker's box, document box; kinds: box
    underbed box, underbed storage; kinds: box`,
  },
  {
    kinds: 'storage box',
    entries: `
    box
    tub, vat
    crate
    bin
    tote
    carton, box?
    trunk, footlocker?, steamer trunk, chest?
    chest, coffer, trunk?
    toy box, toy chest, toy bin
    deck box, patio box`,
  },
  {
    entries: `
    container, receptacle
    vial, phial, ampoule
    aerosol, aerosol can, spray can
    lids, covers?, tops?
    trash, rubbish, garbage, refuse, waste, junk?, litter?
    drawer
    junk drawer, odds and ends drawer, bits and bobs drawer, messy drawer, man drawer, everything drawer, bits drawer;
      kinds: drawer
    shelf, shelving, ledge
    windowsill, window ledge, sill
    cubby, cubbyhole, pigeonhole, compartment
    storage cube, fabric bin, cube bin
    basket, hamper?, handbasket
    rack
    rail, rod?
    locker
    car trunk, car boot, trunk?, boot?
    glove compartment, glovebox
    safe deposit box, safety deposit box
    organizer, organiser, caddy, tidy?
    case
    pouch
    sack, bag?, gunny sack, burlap bag, hessian sack
    tin, can?
    barrel, cask, keg, drum?
    packet, package, parcel, pack?`,
  },
];
