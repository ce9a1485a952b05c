/** The words that give a name or a question its shape. Each covers its singular and plural. */
export const GRAMMAR = {
  /** May follow the main noun without being it: "Lipstick red", "Knife set". So may numbers and describing words. */
  trailing: `
    red orange yellow green blue pink brown black white silver nude dark matte medium long short thick thin size xs s
    m l xl xxl single double queen king twin travel unopened mixed other etc cotton silk leather plastic steel led x
    piece ml oz g kg lb mm cm inch ft gallon litre liter quart qt ct count pk w v set kit pack multipack pair bundle
    refill sample electric rechargeable waterproof lined plain good best nice original classic ultra pro max plus tip
    and flavor flavour free ply regular super strength maximum wrapped variety`,

  /** Gather things of a theme: "camping stuff". */
  collective: 'stuff thing item gear supply equipment product accessory essential',

  /** Nouns that, after a thing, give only its packaging, shade or material: "Shampoo bottle", "Towels charcoal". */
  varieties: `
    bottle tube sachet packet roll reel stick bar spray powder liquid gel pod capsule tab scent fragrance charcoal
    pastel rose sage mint cream pearl glitter fabric linen canvas fleece felt glass china chisel`,

  /** Take the category of what they hold or fit, without being it: "Pen tray", "Blender attachments". */
  holders: `
    holder case box bag pouch tin tub bin crate chest drawer shelf tray rack stand caddy organizer organiser dispenser
    container basket cover lid head blade bit attachment cartridge filter pad`,

  /** Stay in their room, so that "Kitchen drawer" says where it is and "Kitchen box" does not. */
  fixtures: `
    drawer shelf shelving cupboard cabinet closet wardrobe rack rafter pegboard workbench dresser sideboard bookcase
    bookshelf nightstand desk freezer vanity hutch`,

  /** Only count or hold what follows "of": "Box of candles", unlike "Photo of the house". */
  amounts: `
    box bag pack packet package set pair roll bottle jar tin can tub tube carton case crate bin basket bucket bundle
    bunch stack pile ream sheet pad book ball spool reel skein bar stick piece pot sack loaf lot couple assortment
    string canteen collection container portion`,

  /** Start a remark on where a thing is, what it is for or what came with it. */
  prepositions: 'with from by at under in on for of to',

  determiners: 'the my our some any',

  /** Whoever stands between one of each is not what a question is after: "where did Grandpa put the saw". */
  auxiliaries: 'did does do has have had would could might wheres whered think',
  verbsOfHandling: `
    put keep kept leave left hide hid hidden store stored stash stashed pack packed move moved take took taken borrow
    borrowed see seen find found have got`,

  /** Open a task, and hardly ever a name. */
  commands: `
    download upload ensure remember learn cancel unplug confirm notify inform verify avoid consider ask tell arrange
    renew prepare manage familiarize know buy please need`,

  /** Open a task or a name: "Check the weather", "Check valve". */
  possibleCommands: `
    check charge recharge wash clean clear clip cut call book lock close turn switch set take make put print pay empty
    refill fill feed prep start stop test rotate replace remove review send sync order pick leave keep use look go do
    get try fix install update schedule swap text`,

  /** What a question may ask for, which is then no word to find: "which box are the baubles in". */
  askedPlaces: 'room space place box bin tub crate bag basket container drawer shelf cupboard cabinet closet',

  /** Open a question or link its words. As a query's last word, each is meant: "the will", "box a". */
  fillers: `
    where wheres what whats which who how can cant cannot could would will do does did didnt dont is are was were be
    been am have has had havent got get i im ive we weve you he she they my our your his her their me a an the that
    those this these there some any all many much of for to in on at with from and or find locate look looking search
    show tell need want lost put keep leave store hide see seen know remember moved took still ever earth heck hell
    just help use rid something anything someone anyone somebody anybody inside under near hey ok whered whos theres
    more out happened own buy bought borrow should must enough other another if so no run ran hi hello oh um think thought
    wonder wondering sure might maybe supposed doesnt isnt arent wasnt couldnt trying try forgot misplaced lend lent
    give grab fetch bring`,

  /** Say nothing anywhere in a question, the end included: "where has the drill gone". */
  closingFillers: `
    please pls thanks again now anywhere somewhere around gone go went kept stored hidden hiding live left keep put
    away last is are be at to it them one where with in on for thingy thingamajig whatsit stash stashed packed located
    today yet already lying about got has have did do we i exactly usually normally actually currently whereabouts
    ended disappeared vanished lately nowadays been was were`,
} as const;
