import type { WordList } from './wordList';

/** Keepsakes, papers, spares and old media, packing material and collections. */
export const STORAGE_BOX: WordList = {
  names: `
  keepsakes, mementos, souvenirs, memory box, heirlooms, photo albums, wedding album, old photos, photo negatives,
  photo slides, scrapbook, yearbooks, baby book, baby keepsakes, christening gown, wedding dress, wedding veil,
  graduation cap, graduation gown, trophies, medals, awards, old letters, love letters, postcards, old diaries,
  ticket stubs, children's drawings, kids' artwork, newspaper clippings, home videos, guest book, family tree,
  time capsule,

  old documents, paperwork, tax returns, tax records, receipts, bank statements, pay stubs, payslips, old bills,
  invoices, contracts, insurance papers, medical records, birth certificate, marriage certificate, diplomas,
  school reports, report cards, old schoolwork, lecture notes, old textbooks, house deeds, old passports, manuals,
  instruction manuals, user guides, warranties, warranty cards,

  spare cables, USB cables, HDMI cable, Ethernet cable, power cables, audio cables, spare chargers, spare adapters,
  spare parts, old phones, old laptop, old hard drives, floppy disks, VHS tapes, cassette tapes, old CDs, old DVDs,
  vinyl records, old magazines, old toys, outgrown clothes,

  bubble wrap, packing paper, packing peanuts, packing tape, cardboard boxes, moving boxes, shoeboxes,
  original packaging, moving blankets, storage box, coin collection, stamp collection, stamp album, trading cards,
  baseball cards, Pokémon cards, comic collection, record collection, seashells, collectibles, foreign coins`,
  alsoKnown: `
  memorabilia, mementoes, album, photos, photographs, polaroids, negatives, film reels, old pictures, family pictures,
  wedding pictures, baby pictures, photo book, photo box, keepsake box, wedding gown, wedding cards,
  wedding invitations, wedding favors, wedding video, cap and gown, baby teeth, baby footprints, first shoes,
  autographs, plaques, rosettes, letters, old cards, old birthday cards, old greeting cards, old journals,
  old notebooks, old books, old newspapers, old maps, old posters, concert tickets, old tickets, theatre programmes,
  clippings, cuttings, childhood drawings, kids drawings, children's artwork, school projects, school notes,
  college notes, university notes, thesis, dissertation, documents, archives, old files, tax files, tax forms,
  old papers, tax papers, legal papers, mortgage papers, school papers, important papers, records, statements,
  utility bills, insurance policy, lease, certificates, transcripts, deeds, instructions, instruction booklet, handbook,
  guarantee, cables, spare cords, old cords, old wires, spare wires, old chargers, old adapters, old electronics,
  old cell phone, old mobile phone, old camera, old router, old remotes, old iPhone, old iPod, old keys, floppy discs,
  videotapes, video cassettes, cassettes, mixtapes, VHS, LPs, vinyls, childhood toys, old baby clothes, old clothes,
  packaging, packing material, packing foam, packing boxes, parcel tape, shipping boxes, empty boxes, original box,
  product boxes, archive box, storage bin, storage tote, styrofoam, polystyrene, collection, collectables, antiques,
  old coins, commemorative coins, old stamps, football cards, fossils, enamel pins, instruction leaflet`,
};
