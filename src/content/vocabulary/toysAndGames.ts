import type { Topic } from './topic';

/** Toys, games and puzzles. */
export const TOYS_AND_GAMES: Topic = [
  {
    kinds: 'toys',
    entries: `
    building toys, construction toys; brands: Meccano, K'Nex
    Lego, Lego bricks; kinds: building blocks
    Duplo; kinds: Lego
    building blocks, toy blocks, wooden blocks, building bricks, blocks?; brands: Mega Bloks, Lincoln Logs,
      Stickle Bricks; kinds: building toys
    magnetic tiles; brands: Magna-Tiles, Connetix; kinds: building toys
    dolls, dolly?; brands: American Girl, Bratz, Baby Born, Polly Pocket, Cabbage Patch, LOL Surprise, Baby Annabell,
      Our Generation
    Barbie, Barbie doll; kinds: dolls
    dollhouse, dolly house
    stuffed animals, soft toys, cuddly toys, plush toys, plushies, stuffed toys, stuffies, teddies?, plush, cuddlies,
      bunny?, bear?, tiger?, elephant?, unicorn?, monkey?, giraffe?, panda?, lion?; brands: Jellycat, Squishmallows,
      Beanie Babies
    teddy bear, teddy; brands: Build-A-Bear, Steiff; kinds: stuffed animals
    action figures, toy figures, figures?; brands: Playmobil, Action Man, G.I. Joe, Schleich, Sylvanian Families,
      Transformers?
    toy soldiers, army men; kinds: action figures
    toy robot
    toy boat
    toy plane, toy airplane, toy aeroplane
    toy truck, toy lorry, truck?, lorry?; kinds: toy cars
    toy fire engine, fire engine, fire truck
    toy dinosaurs, dinosaurs
    toy sword, lightsaber
    doll stroller, doll pram, doll carriage
    marble run; kinds: building toys
    ball pit, ball pool
    toy cars, model cars, diecast cars, toy vehicles; brands: Hot Wheels, Matchbox cars, Tonka
    remote control car, RC car, radio-controlled car; kinds: toy cars
    slot cars; brands: Scalextric; kinds: toy cars
    train set, toy train, model railway, model railroad; brands: Brio, Hornby, Thomas the Tank Engine, Lionel?,
      Bachmann
    model kit, scale model, model airplane, model aeroplane; brands: Airfix, Revell, Tamiya, Gundam
    Play-Doh, play dough
    slime, Silly Putty
    kinetic sand, play sand
    toy gun, blaster, cap gun
    Nerf gun, foam blaster; brands: Nerf; kinds: toy gun
    play kitchen, toy kitchen
    play food, toy food
    puppets, marionette
    marbles
    yo-yo
    spinning top, whirligig?; brands: Beyblade
    Slinky
    kaleidoscope
    fidget toys, fidget spinner, pop it
    stress ball; kinds: fidget toys
    rocking horse, hobby horse
    play tent, teepee, tipi, wigwam
    bath toys
    rubber duck, rubber ducky; kinds: bath toys
    science kit, chemistry set
    magic set, magic tricks
    drawing toy; brands: Etch A Sketch, Magna Doodle, Spirograph, Aquadoodle, Lite-Brite
    story player; brands: Toniebox, Tonies, Yoto
    abacus, counting frame
    music box, musical box
    jack-in-the-box
    outdoor toys, garden toys, yard toys`,
  },
  {
    kinds: 'outdoor toys',
    entries: `
    kite
    frisbee, flying disc; brands: Aerobie
    hula hoop
    bubbles, bubble mixture, bubble solution, bubble wand
    trampoline
    swing set, swing
    seesaw, teeter-totter
    climbing frame, jungle gym, monkey bars
    sandbox, sandpit
    playhouse, Wendy house, cubby house
    bounce house, bouncy castle, jumping castle
    pogo stick
    boomerang
    slingshot, catapult
    tricycle, trike
    ride-on toy; brands: Cozy Coupe, Little Tikes`,
  },
  {
    kinds: 'games',
    entries: `
    board games, tabletop games, party games?, family games, games night; for: game night
    card games, party games?; brands: Skip-Bo, Phase 10, Go Fish; for: game night
    playing cards, deck of cards, pack of cards, card deck, cards?; kinds: card games
    Uno; kinds: card games
    Top Trumps; kinds: card games
    Cards Against Humanity; kinds: card games
    Exploding Kittens; kinds: card games
    Dobble, Spot It; kinds: card games
    Magic the Gathering, MTG; kinds: card games, trading cards
    tarot cards, tarot deck
    poker set, poker chips; kinds: card games
    cribbage board, cribbage; kinds: card games
    dice, die?
    dominoes
    mahjong
    Jenga, tumbling tower
    Twister
    Yahtzee
    bingo
    puzzles, brain teasers
    jigsaw puzzle, jigsaw?; brands: Ravensburger, Wasgij, Gibsons?; kinds: puzzles, toys
    Rubik's cube, puzzle cube, speed cube; kinds: puzzles
    puzzle book, crosswords, sudoku, word search; kinds: puzzles, books
    darts
    dartboard
    pool cue, snooker cue, billiard cue, pool stick
    foosball, table football, table soccer
    lawn games, garden games, yard games; brands: Spikeball, Kubb, Finska, Swingball, Mölkky
    lawn bowls, bowls?; brands: Henselite; kinds: lawn games
    croquet set, croquet; kinds: lawn games
    bocce, boules, petanque; kinds: lawn games
    cornhole, bean bag toss; kinds: lawn games
    ring toss, quoits, hoopla; kinds: lawn games
    bowling pins, ninepins, skittles?; kinds: lawn games`,
  },
  {
    kinds: 'board games',
    entries: `
    chess set, chess, chessboard, chessmen, chess pieces
    checkers, draughts, checkerboard
    backgammon
    Monopoly
    Scrabble
    Cluedo, Clue
    Catan, Settlers of Catan
    Ticket to Ride
    Carcassonne
    Trivial Pursuit
    Pictionary
    Codenames
    Risk
    Othello, Reversi
    Taboo
    Azul
    Blokus
    Operation
    Sequence
    Mancala
    Wingspan
    Hungry Hippos, Hungry Hungry Hippos
    Game of Life
    Scattergories
    Bananagrams
    Pandemic
    Cranium
    Articulate
    Candy Land
    Battleship
    Boggle
    Guess Who
    Rummikub
    Connect Four, Connect 4, four in a row
    snakes and ladders, chutes and ladders
    ludo, Parcheesi
    tic-tac-toe, noughts and crosses
    Dungeons and Dragons, D&D, DnD
    Warhammer`,
  },
];
