import type { WordList } from './wordList';

/** Writing, paper, the desk, and art and craft. */
export const STATIONERY: WordList = {
  names: `
  pens, ballpoint pens, biros, gel pens, fountain pen, rollerball pen, fineliners, felt-tip pens, calligraphy pen,
  pen refills, ink, ink cartridges, pencils, mechanical pencil, pencil leads, colored pencils, coloured pencils,
  colouring pencils, markers, permanent markers, whiteboard markers, dry-erase markers, Sharpies, highlighters, crayons,
  chalk, eraser, rubber, pencil sharpener, pencil case, pen holder, correction tape, correction fluid, Wite-Out,
  Tipp-Ex,

  notebook, notepad, legal pad, memo pad, exercise book, composition book, journal, diary, planner, calendar,
  address book, sticky notes, Post-it notes, index cards, flash cards, printer paper, copy paper, A4 paper, lined paper,
  graph paper, tracing paper, photo paper, writing paper, cardstock, envelopes, padded envelopes, stamps,
  postage stamps, labels, address labels, stickers, greeting cards, birthday cards, thank-you cards, business cards,
  bookmarks, wrapping paper, gift wrap, gift tags, gift bags, tissue paper,

  stapler, staples, staple remover, paper clips, binder clips, bulldog clips, push pins, thumbtacks, drawing pins,
  rubber bands, elastic bands, hole punch, scissors, tape, Scotch tape, Sellotape, sticky tape, double-sided tape,
  tape dispenser, glue, glue stick, Blu Tack, ruler, protractor, set square, drawing compass, geometry set, calculator,
  folders, file folders, hanging files, binder, ring binder, lever arch file, box file, dividers, sheet protectors,
  plastic wallets, clipboard, whiteboard, corkboard, bulletin board, noticeboard, desk organizer, desk tidy,
  letter tray, letter opener, paperweight, label maker, laminator, laminating pouches, paper shredder, paper cutter,
  printer ink, toner cartridge, rubber stamp, ink pad, magnifying glass, lanyard,

  sketchbook, sketch pad, drawing paper, coloring book, colouring book, watercolors, watercolours, acrylic paints,
  oil paints, poster paint, gouache, oil pastels, charcoal pencils, paintbrushes, paint palette, canvas, easel,
  stencils, construction paper, origami paper, crepe paper, craft paper, craft knife, cutting mat, glue gun, PVA glue,
  Mod Podge, washi tape, glitter, sequins, beads, pipe cleaners, pom-poms, googly eyes, felt sheets, craft sticks,
  modeling clay, modelling clay, ribbon, yarn, knitting needles, crochet hooks, embroidery thread, embroidery hoop,
  cross-stitch kit, fabric scraps`,
  alsoKnown: `
  stationery, stationary, ballpoint, rollerball, felt tips, nibs, quill, paper, Sharpie, Post-its, whiteout,
  liquid paper, pencil pouch, pencil cup, pencil pot, pen cup, pen pot, pencil grips, pencil box, jotter, Moleskine,
  Filofax, agenda, workbook, note cards, writing pad, drawing pad, refill pad, desk pad, desk mat, blotter, loose leaf,
  flip chart, page flags, index tabs, sticky tabs, name tags, name badges, badge holder, blank cards, revision cards,
  invitations, mailers, tacks, map pins, split pins, paper fasteners, treasury tags, foldback clips, hole puncher,
  paper punch, Pritt stick, glue dots, sticky tack, poster putty, expanding file, accordion file, magazine file,
  magazine holder, file organizer, document wallet, document holder, punched pockets, plastic sleeves, page protectors,
  in-tray, paper tray, chalkboard, blackboard, pinboard, memo board, dry-erase board, poster board, foam board,
  shredder, guillotine, paper trimmer, printer cartridge, printer toner, laser toner, stamp pad, sealing wax, wax seal,
  laser pointer, laminating sheets, sticker sheets, label sheets, foam sheets, pastels, acrylics, watercolor paints,
  watercolour paints, finger paints, fabric paint, tempera paint, paint set, palette knife, canvases, X-Acto knife,
  clay, plasticine, rhinestones, knitting wool, embroidery floss, thread, sewing needles, thimble, pincushion, fabric,
  felt, Cricut, craft foam, popsicle sticks, lolly sticks, thermal paper, mouse pad, mouse mat, ball of wool`,
};
