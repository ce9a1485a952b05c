import type { Topic } from './topic';

/** Christmas, other holidays and parties. */
export const CELEBRATIONS: Topic = [
  {
    category: 'seasonal',
    season: 'holidays',
    entries: `
    holiday decorations, seasonal decorations, festive decorations, holiday decor, festive things, festive, holiday?;
      kinds: decorations`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'Christmas',
    entries: `
    Christmas decorations, Xmas decorations, Christmas decor, Christmas decs, Xmas decs, Chrissy decorations,
      Christmas decos, decs; kinds: holiday decorations
    Christmas cards, Xmas cards, holiday cards; kinds: greeting cards
    Christmas crackers, Xmas crackers, bonbons?, crackers?
    Christmas sweater, Christmas jumper, Xmas jumper, ugly sweater; kinds: sweaters
    Christmas wrapping paper, Christmas wrap, Christmas paper; kinds: wrapping paper
    Christmas books; kinds: books
    Advent calendar
    Santa hat, Christmas hat
    Santa suit, Santa costume; kinds: costume`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'Christmas decorations',
    entries: `
    Christmas tree, Xmas tree, artificial tree, fake tree, pre-lit tree, tree?; brands: Balsam Hill
    Christmas tree stand, tree stand
    Christmas lights, Xmas lights, tree lights, holiday lights, fairy lights?; brands: Twinkly; kinds: string lights
    icicle lights; kinds: Christmas lights
    fairy lights, string lights, twinkle lights, festoon lights, Christmas lights?; kinds: lighting
    Christmas ornaments, baubles, ornaments, tree decorations, tree ornaments, Christmas balls, ornament balls;
      brands: Hallmark?
    Christmas stockings, Santa sack, stockings?
    Christmas candles, Advent candles; kinds: candles
    tinsel
    garland
    wreath, garland?
    tree skirt, tree collar
    tree topper, Christmas star, Christmas angel
    nativity set, nativity scene, nativity, creche, manger
    snow globe, snow dome
    mistletoe
    Elf on the Shelf, Christmas elf
    Santa, Santa Claus, Father Christmas
    snowman
    ornament hooks, bauble hooks, ornament hangers
    nutcracker soldier, nutcracker doll, nutcracker figure
    reindeer, Rudolph
    fake snow, artificial snow, snow spray`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'Halloween',
    entries: `
    Halloween decorations, Halloween decor; kinds: holiday decorations
    Halloween costume, Halloween outfit, witch costume, vampire costume, skeleton costume, ghost costume;
      kinds: costume; for: trick or treat
    pumpkin carving kit
    jack-o'-lantern, foam pumpkins, plastic pumpkins, fake pumpkins, ceramic pumpkins; kinds: Halloween decorations
    fake cobwebs, spider webs; kinds: Halloween decorations
    plastic skeleton, skeleton; kinds: Halloween decorations
    witch hat; kinds: Halloween costume
    trick-or-treat bucket, trick-or-treat bag`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'Easter',
    entries: `
    Easter decorations, Easter decor; kinds: holiday decorations
    Easter basket; for: egg hunt
    Easter eggs; for: egg hunt
    Easter bunny; kinds: Easter decorations`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'holiday decorations',
    entries: `
    Thanksgiving decorations, fall decorations, autumn decorations, fall decor, Thanksgiving, Thanksgiving things,
      autumn
    Hanukkah decorations, Hanukkah, Chanukah, Hanukkah things
    menorah, hanukkiah; kinds: Hanukkah
    dreidel; kinds: Hanukkah
    Seder plate; for: Passover
    Diwali lamps, diyas
    St Patrick's Day things, St Patrick's Day
    Fourth of July things, Fourth of July, 4th of July, July 4th
    Passover things, Passover
    Ramadan things, Ramadan, Eid
    Diwali things, Diwali
    Ramadan lantern, fanous; for: Eid
    Lunar New Year decorations, Chinese New Year decorations
    Valentine's decorations, Valentine's, Valentine's Day, Valentine's things`,
  },
  {
    category: 'seasonal',
    season: 'holidays',
    kinds: 'party supplies',
    entries: `
    fireworks, firecrackers; for: Bonfire Night, Fourth of July, New Year
    sparklers; kinds: fireworks`,
  },
  {
    kinds: 'party supplies',
    entries: `
    party decorations, birthday decorations; kinds: decorations; for: birthday
    balloons; kinds: party decorations
    balloon pump
    helium tank, helium canister
    bunting, pennant banner; kinds: party decorations
    banner, streamers?; kinds: party decorations
    streamers, paper chains; kinds: party decorations
    confetti; kinds: party decorations
    paper lanterns, Chinese lanterns; kinds: party decorations
    disco ball, mirror ball, glitter ball; kinds: party decorations
    party hats, paper hats
    party poppers, confetti cannons
    party blowers, noisemakers, party horns
    glow sticks, light sticks
    party favors, party favours, party bags, goody bags, goodie bags, loot bags, lolly bags
    birthday candles, cake candles; for: birthday cake
    cake topper
    piñata
    costume, fancy dress, dress-up clothes, dressing-up clothes, dress-ups, cosplay
    fog machine, smoke machine
    gifts, presents, pressies, prezzies; for: birthday`,
  },
];
