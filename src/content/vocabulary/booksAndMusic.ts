import type { Topic } from './topic';

/** Books, films, recorded music and musical instruments. */
export const BOOKS_AND_MUSIC: Topic = [
  {
    kinds: 'books',
    entries: `
    novels, fiction; brands: Harry Potter, Lord of the Rings
    paperbacks, softcovers, softbacks
    hardbacks, hardcovers
    cookbooks, recipe books, cookery books; brands: Ottolenghi, Jamie Oliver, Nigella, Delia, Joy of Cooking,
      Mary Berry; for: recipes
    children's books, kids' books, picture books, storybooks, board books; brands: Gruffalo, Dr Seuss, Goodnight Moon,
      Very Hungry Caterpillar, Roald Dahl, Hairy Maclary; for: bedtime story
    textbooks, schoolbooks, course books; for: study
    reference books
    dictionary, lexicon; brands: Merriam-Webster, Webster's, OED; kinds: reference books; for: spelling
    thesaurus; kinds: reference books
    encyclopedia, encyclopaedia; brands: Britannica; kinds: reference books
    atlas; kinds: reference books
    biography, memoir, autobiography
    Bible, scriptures; brands: King James, KJV, NIV
    Quran, Koran
    prayer book, missal, siddur
    hymn book, hymnal
    comics, comic books
    graphic novels; kinds: comics
    manga; kinds: comics
    catalog, catalogue
    brochure, pamphlet, leaflet, booklet
    magazines, mags, periodicals; brands: National Geographic, Nat Geo, Reader's Digest, Vogue
    newspapers, paper?`,
  },
  {
    entries: `
    entertainment media, home entertainment, media, entertainment?
    movies, films; kinds: entertainment media
    DVDs, digital video discs, DVD box sets, box sets?; kinds: movies
    Blu-rays, Blu-ray discs; kinds: movies
    recorded music, music collection, music?; kinds: entertainment media
    CDs, compact discs, compact disks; kinds: recorded music
    audiobooks, talking books; kinds: books
    book light, clip-on reading light; kinds: lighting`,
  },
  {
    kinds: 'musical instruments',
    entries: `
    guitar, acoustic?; brands: Fender, Gibson, Stratocaster, Epiphone, Ibanez, Maton, Telecaster, Les Paul, Squier,
      Takamine, Martin?, Taylor?
    bass guitar, electric bass, bass?; kinds: guitar
    ukulele, uke; brands: Kala, Mahalo
    banjo
    mandolin
    violin, fiddle
    viola
    cello, violoncello
    double bass, upright bass, contrabass
    harp
    piano, pianoforte; brands: Steinway, Yamaha?
    upright piano, upright?; kinds: piano
    grand piano, baby grand; kinds: piano
    organ, harmonium, reed organ
    digital piano, electric piano, music keyboard, synthesizer, synthesiser, synth, keyboard?; brands: Korg, Roland,
      Casiotone, Clavinova, Casio?, Yamaha?, Nord?, Akai; kinds: piano
    accordion, squeezebox, concertina
    harmonica, mouth organ, mouth harp, blues harp; brands: Hohner
    descant recorder, recorder
    tin whistle, penny whistle
    flute
    panpipes, pan flute
    clarinet
    oboe
    saxophone, sax
    trumpet, cornet, horn?
    bugle
    tuba, sousaphone, bass horn
    bassoon
    kazoo
    ocarina
    didgeridoo
    trombone
    French horn
    bagpipes
    percussion, percussion instruments
    drums, drum kit, drum set; brands: Pearl?, Ludwig; kinds: percussion
    bongos, djembe, hand drum; kinds: drums
    tambourine; kinds: percussion
    xylophone, glockenspiel, marimba; kinds: percussion
    maracas; kinds: percussion
    cymbals; brands: Zildjian; kinds: percussion
    gong, tam-tam, chime?; kinds: percussion
    handbell, bell?, chime?; kinds: percussion
    castanets; kinds: percussion
    music accessories, instrument accessories`,
  },
  {
    kinds: 'music accessories',
    entries: `
    sheet music, music books, songbook, musical scores
    music stand
    metronome
    guitar tuner, tuner, tuning fork; brands: Snark
    guitar picks, plectrums, picks?; brands: Dunlop?
    guitar strings; brands: D'Addario, Ernie Ball
    effects pedal, guitar pedal, stompbox; brands: Boss?
    capo
    drumsticks
    rosin
    reeds`,
  },
];
