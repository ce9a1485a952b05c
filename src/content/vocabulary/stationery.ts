import type { Topic } from './topic';

/** Writing, paper, post, filing and the desk. */
export const STATIONERY: Topic = [
  {
    category: 'stationery',
    kinds: 'stationery',
    entries: `
    writing supplies, writing implements, writing instruments, writing utensils; for: write
    paper
    desk accessories, desk supplies
    filing supplies, filing
    mailing supplies, postal supplies; for: send a letter, post a letter
    paper fasteners; for: hold papers together`,
  },
  {
    category: 'stationery',
    kinds: 'writing supplies',
    entries: `
    pens, ink pens; brands: Bic, Paper Mate, Pentel, Uni-ball, Pilot?, Parker?
    ballpoint pens, biros, ballpoint, ball pens; kinds: pens
    gel pens; brands: Pilot G2, Gelly Roll, InkJoy, EnerGel, FriXion; kinds: pens
    fountain pen, cartridge pen; brands: Lamy, Montblanc, Waterman, Parker?, Pelikan, Sheaffer; kinds: pens
    rollerball pen, rollerball; kinds: pens
    fineliners, drawing pens; kinds: pens, art supplies
    calligraphy pen, dip pen, quill; kinds: pens, art supplies
    pen nibs, nibs
    pen refills, ink refills
    ink, bottled ink; brands: Quink
    markers, marker pens, magic markers, marking pens; brands: Posca, Copic; kinds: pens
    felt-tip pens, felt tips, textas, felt pens, coloring pens, colouring pens; kinds: markers, art supplies
    permanent markers, Sharpies, laundry marker, vivid?, Nikko pen; kinds: markers; for: label
    whiteboard markers, dry-erase markers, whiteboard pens, dry-wipe pens; brands: Expo?; kinds: markers
    highlighters, highlighter pens, hi-liters; brands: Stabilo, Stabilo Boss; kinds: markers
    pencils, lead pencils, graphite pencils, greyleads; brands: Ticonderoga, Staedtler; kinds: school supplies
    mechanical pencil, propelling pencil, clutch pencil; kinds: pencils
    pencil leads, lead refills
    colored pencils, coloured pencils, colouring pencils, coloring pencils, pencil crayons, colouring crayons;
      brands: Prismacolor, Faber-Castell, Derwent; kinds: pencils, art supplies
    chalk, sidewalk chalk, pavement chalk; kinds: art supplies
    correction fluid, Wite-Out, Tipp-Ex, whiteout, liquid paper, Twink; for: fix mistakes
    correction tape, whiteout tape, Tipp-Ex?; for: fix mistakes`,
  },
  {
    category: 'stationery',
    kinds: 'school supplies',
    entries: `
    eraser, rubber, pencil eraser; for: rub out, erase
    pencil sharpener, sharpener?
    pencil case, pencil pouch, pencil box, pen case; brands: Smiggle
    pencil grips
    ruler, straightedge, rule?, measuring stick?; for: measure, straight line
    geometry set, maths set
    protractor; kinds: geometry set; for: measure angles
    set square, drafting triangle; kinds: geometry set
    drawing compass, pair of compasses, compass?; kinds: geometry set; for: draw circles
    calculator, adding machine; brands: Texas Instruments, TI-84, Casio?, TI-83, TI-89, TI-30; for: math, sums, add up
    slide rule
    index cards, flash cards, revision cards, record cards, cue cards; for: study
    exercise book, composition book, workbook, copybook; kinds: notebook`,
  },
  {
    category: 'stationery',
    kinds: 'paper',
    entries: `
    notebook, notepad, jotter, writing pad, memo pad, scratch pad; brands: Moleskine, Leuchtturm, Five Star, Spirax,
      Rhodia, Field Notes; for: take notes, write
    legal pad, refill pad, steno pad; kinds: notebook
    sticky notes, Post-it notes, Post-its, stickies; for: reminder
    printer paper, copy paper, A4 paper, printing paper, copier paper, computer paper
    lined paper, ruled paper, loose leaf, notebook paper, filler paper, foolscap
    graph paper, squared paper, grid paper
    photo paper
    writing paper, notepaper, letter paper; brands: Basildon Bond
    carbon paper
    thermal paper, till rolls
    flip chart, easel pad`,
  },
  {
    category: 'stationery',
    kinds: 'mailing supplies',
    entries: `
    envelopes
    padded envelopes, jiffy bags, bubble mailers, mailers, mailing bags; kinds: envelopes, packing supplies;
      for: post a parcel, send a package
    stamps, postage stamps, postage; for: mail a letter
    address labels, mailing labels, shipping labels; kinds: labels
    postal scale, letter scale; for: weigh parcel
    letter opener, paper knife
    sealing wax, wax seal
    greeting cards, cards?; brands: Hallmark
    birthday cards; kinds: greeting cards
    thank-you cards, thank-you notes; kinds: greeting cards
    note cards, blank cards, notelets; kinds: greeting cards
    invitations, invites; kinds: party supplies`,
  },
  {
    category: 'stationery',
    kinds: 'paper fasteners',
    entries: `
    stapler, stapling machine; brands: Swingline, Rapesco; for: attach papers
    staples
    paper clips; brands: Gem clips
    binder clips, bulldog clips, foldback clips
    push pins, thumbtacks, drawing pins, tacks, map pins, pins?; for: pin up
    split pins, brass fasteners, brads?
    treasury tags
    rubber bands, elastic bands, lacky bands, elastics?, laggy bands, gum bands`,
  },
  {
    category: 'stationery',
    kinds: 'filing supplies',
    entries: `
    folders, file folders, manila folders, document wallet, document holder, files?
    hanging files, suspension files; brands: Pendaflex; kinds: folders
    binder, ring binder, file?, loose-leaf binder; kinds: folders
    lever arch file; kinds: binder
    box file, file box; kinds: folders
    expanding file, accordion file, concertina file, file organizer; kinds: folders
    magazine file, magazine holder
    dividers, index tabs, file dividers
    sheet protectors, plastic wallets, punched pockets, plastic sleeves, page protectors, poly pockets
    labels, sticky labels, label sheets, tags?, stickers?; brands: Avery
    label maker, label printer, labeler, labeller; brands: Dymo, P-touch, Brother?
    hole punch, hole puncher, paper punch, perforator
    laminator, laminating machine
    laminating pouches, laminating sheets
    paper shredder, shredder; brands: Fellowes; for: destroy documents, shred`,
  },
  {
    category: 'stationery',
    kinds: 'desk accessories',
    entries: `
    desk organizer, desk organiser, desk tidy, desk caddy
    pen holder, pen pot, pen cup, pencil cup, pencil pot, pencil holder
    letter tray, in-tray, paper tray
    desk pad, desk mat, blotter
    mouse pad, mouse mat; kinds: computer accessories
    paperweight
    staple remover
    clipboard
    rubber stamp, date stamp, stamper
    ink pad, stamp pad, inking pad
    magnifying glass, magnifier, loupe, hand lens; for: small print, read small print
    paper cutter, guillotine, paper trimmer
    laser pointer, presentation clicker`,
  },
  {
    category: 'stationery',
    kinds: 'stationery',
    entries: `
    scissors, shears?, snips?; brands: Fiskars?; kinds: craft supplies; for: cut paper, cutting
    tape, adhesive tape; for: stick
    sticky tape, Scotch tape, Sellotape, clear tape, cellophane tape, cellotape, Magic tape, tape?; brands: Scotch?;
      kinds: tape, gift wrapping
    double-sided tape; kinds: tape, craft supplies
    tape dispenser
    glue, adhesive, paste?, mucilage; brands: UHU, Bostik; for: stick, gluing
    glue stick, Pritt stick; brands: Pritt, UHU stick; kinds: glue, school supplies
    Blu Tack, blue tack, sticky tack, poster putty, mounting putty; for: hang posters
    mounting squares, sticky pads, sticky fixers
    diary, journal, logbook?; kinds: notebook
    planner, agenda, datebook, appointment book, personal organizer, personal organiser, Filofax, diary?;
      brands: Erin Condren
    calendar, wall planner, almanac
    timetable, schedule
    address book, phone book, telephone book, telephone directory, phone directory
    stickers, sticker sheets, decals; kinds: craft supplies
    page flags, sticky tabs, page markers, sticky flags
    bookmarks
    business cards, calling cards
    name tags, name badges
    lanyard, badge holder
    whiteboard, dry-erase board, dry-wipe board; brands: Quartet
    chalkboard, blackboard
    bulletin board, noticeboard, corkboard, pinboard, memo board
    printer ink, ink cartridges, printer cartridge, inkjet cartridges, cartridges?; brands: HP?, Epson?, Canon?;
      kinds: ink
    toner cartridge, printer toner, laser toner, toner?; kinds: printer ink`,
  },
];
