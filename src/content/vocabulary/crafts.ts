import type { Topic } from './topic';

/** Art, craft, needlework and gift wrap. */
export const CRAFTS: Topic = [
  {
    category: 'stationery',
    kinds: 'art supplies',
    entries: `
    sketchbook, sketch pad, drawing pad, art pad; for: draw
    drawing paper, cartridge paper, art paper; kinds: paper; for: draw
    tracing paper, vellum; kinds: paper
    coloring book, colouring book
    crayons, wax crayons; brands: Crayola; for: draw, coloring, colouring, drawing
    pastels, oil pastels, chalk pastels
    charcoal pencils, drawing charcoal, charcoal sticks
    paint set, art paints, paint box, craft paint, paints?; brands: Winsor & Newton, Daler-Rowney
    watercolors, watercolours, watercolor paints, watercolour paints; kinds: art paints
    acrylic paints, acrylics; brands: Liquitex; kinds: art paints
    oil paints, oils?; kinds: art paints
    poster paint, tempera paint; kinds: art paints
    gouache; kinds: art paints
    finger paints; kinds: art paints
    fabric paint; kinds: art paints
    paintbrushes, artist brushes, art brushes, brushes?
    paint palette, mixing palette, palette?
    palette knife, painting knife
    canvas, canvas boards
    easel
    stencils`,
  },
  {
    category: 'stationery',
    kinds: 'craft supplies',
    entries: `
    construction paper, sugar paper, craft paper, colored paper, coloured paper; kinds: paper
    cardstock, craft card, card?; kinds: paper
    poster board, foam board, foam core
    origami paper; kinds: paper
    crepe paper; kinds: paper
    craft knife, X-Acto knife, exacto knife, hobby knife, scalpel
    cutting mat, self-healing mat
    craft cutting machine, die cutter, vinyl cutter; brands: Cricut, Sizzix
    glue gun, hot glue gun; kinds: glue
    PVA glue, white glue, school glue, craft glue, PVA; brands: Elmer's; kinds: glue
    Mod Podge, decoupage glue; kinds: glue
    glue dots; kinds: glue
    washi tape; kinds: tape
    glitter
    sequins, spangles
    rhinestones, diamantes, craft gems
    beads
    fuse beads, Hama beads, Perler beads; kinds: beads, toys
    loom bands; brands: Rainbow Loom; kinds: toys
    pipe cleaners, chenille stems
    pom-poms, pompons
    googly eyes, wiggle eyes
    felt sheets, felt
    craft foam, foam sheets
    craft sticks, popsicle sticks, lolly sticks, paddle pop sticks
    modeling clay, modelling clay, clay, plasticine; brands: Fimo, Sculpey; for: sculpt
    fabric, fabric scraps, fat quarters, material?, cloth?, textiles; kinds: sewing
    needlework supplies, needlework, needlecraft
    knitting supplies, knitting; kinds: needlework
    yarn, knitting wool, ball of wool, wool?, thread?; brands: Red Heart, Lion Brand, Stylecraft; kinds: knitting;
      for: crochet
    knitting needles, needles?; brands: KnitPro, Addi; kinds: knitting
    crochet hooks, crochet needles; kinds: needlework
    embroidery thread, embroidery floss; brands: DMC; kinds: needlework, sewing
    embroidery hoop, embroidery frame; kinds: needlework
    cross-stitch kit, cross-stitch, needlepoint; kinds: needlework
    diamond painting, diamond art
    loom, weaving loom
    macrame cord, macrame
    jewelry making supplies, jewellery making supplies, beading supplies
    scrapbooking supplies, scrapbooking, card making supplies`,
  },
  {
    category: 'stationery',
    kinds: 'sewing',
    entries: `
    thread, sewing thread, sewing cotton, cotton reels, cotton?, yarn?; brands: Gütermann; for: mend, sew
    sewing needles, needles?; for: mend, sew
    thimble
    pincushion`,
  },
  {
    category: 'stationery',
    kinds: 'gift wrapping',
    entries: `
    wrapping paper, gift wrap, gift paper; for: wrap presents, wrap a present, wrap a gift, present, gift
    gift bags, present bags
    gift boxes
    gift tags, gift labels
    gift bows, bows?
    ribbon, curling ribbon; kinds: craft supplies
    tissue paper; kinds: craft supplies
    cellophane, cello wrap`,
  },
];
