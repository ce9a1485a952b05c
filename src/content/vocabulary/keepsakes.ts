import type { Topic } from './topic';

/** Keepsakes, photographs, old media, collections and packing material. */
export const KEEPSAKES: Topic = [
  {
    category: 'storageBox',
    kinds: 'keepsakes',
    entries: `
    souvenirs, mementos?, keepsakes?
    memory box, keepsake box
    time capsule
    heirlooms; kinds: valuables
    antiques; kinds: valuables
    photos, photographs, snapshots, pics, pictures?, snaps?, prints?, photo prints
    old photos, old pictures; kinds: photos
    family photos, family pictures; kinds: photos
    passport photos, ID photos; kinds: photos
    wedding photos, wedding pictures, wedding album; kinds: photos, wedding keepsakes
    baby photos, baby pictures; kinds: photos, baby keepsakes
    polaroids, instant photos; kinds: photos
    photo albums, album, photo book, photograph album, picture album; kinds: photos
    photo box; kinds: photos
    photo negatives, negatives; kinds: photos
    photo slides, transparencies, slides?, 35mm slides; kinds: photos
    scrapbook, memory book
    yearbooks
    baby keepsakes, baby mementos
    baby book; kinds: baby keepsakes
    baby teeth, milk teeth; kinds: baby keepsakes
    baby footprints, baby handprints; kinds: baby keepsakes
    first shoes; kinds: baby keepsakes
    ultrasound pictures, sonogram, baby scan; kinds: baby keepsakes
    christening gown, baptism gown, christening dress; kinds: baby keepsakes
    wedding keepsakes, wedding mementos
    wedding dress, wedding gown, bridal gown; kinds: wedding keepsakes, dresses
    wedding veil, bridal veil, veil; kinds: wedding keepsakes
    wedding cards; kinds: wedding keepsakes
    wedding invitations; kinds: wedding keepsakes
    wedding favors, wedding favours, bomboniere; kinds: wedding keepsakes
    guest book, visitors book
    graduation cap, mortarboard
    graduation gown, cap and gown, academic gown
    awards, prizes, accolades, honors, honours
    trophies; kinds: awards
    medals, medallions; kinds: awards
    plaques; kinds: awards
    rosettes, prize ribbons; kinds: awards
    old letters, love letters; kinds: letters
    postcards, postal cards, picture postcards
    old cards, old birthday cards, old greeting cards
    old diaries, old journals, old notebooks
    ticket stubs, old tickets, concert tickets
    theater programs, theatre programmes, playbills
    kids' artwork, children's drawings, kids' drawings, children's artwork, childhood drawings
    newspaper clippings, clippings, cuttings, press cuttings
    family tree, genealogy, family history
    autographs
    cremation urn, ashes, urn?
    old toys, childhood toys; kinds: toys
    old books, old textbooks; kinds: books
    old magazines, back issues; kinds: magazines
    old newspapers
    old maps
    old posters`,
  },
  {
    category: 'storageBox',
    entries: `
    outgrown clothes, hand-me-downs, old clothes, old baby clothes, cast-offs; kinds: clothes
    old keys; kinds: keys
    spare parts, replacement parts; kinds: hardware
    old media, recordings; kinds: keepsakes
    collectibles, collectables, collection, curios; kinds: keepsakes
    old electronics, e-waste, old tech; kinds: electronics`,
  },
  {
    category: 'storageBox',
    kinds: 'old electronics',
    entries: `
    old phones, old cell phone, old mobile phone, old iPhone; kinds: phone
    old laptop; kinds: laptop
    old hard drives; kinds: hard drive
    old camera; kinds: camera
    old router; kinds: router
    old remotes; kinds: remote control
    old iPod; kinds: MP3 player
    spare chargers, old chargers, spare adapters, old adapters; kinds: charger`,
  },
  {
    category: 'storageBox',
    kinds: 'old media',
    entries: `
    VHS tapes, videotapes, video cassettes, VHS, videos; kinds: movies
    home videos, home movies
    wedding video; kinds: home videos, wedding keepsakes
    film reels, cine film, Super 8
    cassette tapes, cassettes, audio tapes, mixtapes, tapes?; kinds: recorded music
    vinyl records, LPs, vinyls, record collection, gramophone records, records?, albums?; kinds: recorded music
    old CDs; kinds: CDs
    old DVDs; kinds: DVDs
    floppy disks, floppy discs, diskettes, floppies`,
  },
  {
    category: 'storageBox',
    kinds: 'collectibles',
    entries: `
    coin collection, old coins, commemorative coins; kinds: coins
    foreign coins; kinds: coins, foreign currency
    stamp collection, stamp album, old stamps
    trading cards, collector cards
    sports cards, baseball cards, football cards, footy cards; brands: Topps, Match Attax; kinds: trading cards
    Pokémon cards; kinds: trading cards
    comic collection; kinds: comics
    seashells, shells?
    rock collection, minerals?, crystals?
    fossils
    enamel pins, pin badges, lapel pins, badges
    vinyl figures, bobbleheads; brands: Funko, Funko Pop`,
  },
  {
    category: 'storageBox',
    kinds: 'packing supplies',
    entries: `
    bubble wrap; for: fragile, moving house
    packing paper, brown paper, kraft paper, butcher's paper?, newsprint
    packing peanuts, loose fill
    packing foam, styrofoam, polystyrene
    packing tape, parcel tape, packaging tape, shipping tape, brown tape; kinds: tape; for: seal boxes, parcel,
      post a parcel, send a package
    tape gun
    stretch wrap, shrink wrap, pallet wrap
    moving boxes, packing boxes, shipping boxes, removal boxes, empty boxes; kinds: cardboard boxes; for: moving house
    original packaging, original box, product boxes
    moving blankets, removal blankets, furniture blankets`,
  },
];
