import type { Topic } from './topic';

/** What babies and pets need. */
export const BABY_AND_PETS: Topic = [
  {
    kinds: 'baby gear',
    entries: `
    diapers, nappies; brands: Pampers, Huggies, Luvs, Babylove, Rascal and Friends, Kirkland?; for: change the baby
    swim diapers, swim nappies; brands: Little Swimmers; kinds: diapers, swimming gear
    training pants, pull-ups, nappy pants; kinds: diapers; for: potty training
    baby wipes; brands: WaterWipes, Curash; for: change the baby
    diaper cream, nappy cream, diaper rash cream, nappy rash cream; brands: Desitin, Bepanthen, Sudocrem, Butt Paste,
      A&D, Metanium; for: diaper rash, nappy rash
    diaper bag, nappy bag, changing bag; kinds: bags
    diaper pail, nappy bin; brands: Diaper Genie
    changing mat, changing pad, change mat
    changing table, change table; kinds: furniture
    potty, potty chair, training seat; for: toilet training
    stroller, pushchair, pram, buggy, baby carriage, baby buggy, perambulator, pusher, baby stroller, travel system;
      brands: Bugaboo, UPPAbaby, Maclaren, Silver Cross, BOB?, Baby Jogger, iCandy, Babyzen, Joolz, Joie?, Chicco?,
      Nuna?
    footmuff, cosytoes
    car seat, child seat, baby seat, baby capsule; brands: Britax, Maxi-Cosi, Graco, Cybex, Chicco?, Evenflo, Joie?,
      Safe-n-Sound, Nuna?; kinds: car supplies
    booster seat; kinds: car seat
    baby carrier, baby sling, baby wrap, papoose, sling?; brands: BabyBjörn, Ergobaby, Tula, Moby?, Lillebaby
    crib, cot, baby bed, cot bed, cradle?; brands: Boori; kinds: furniture
    bassinet, Moses basket, cradle, carrycot, cot?, bedside crib, co-sleeper; brands: Snoo, SnüzPod, Next2Me
    travel cot, travel crib, pack and play, Pack 'n Play, portacot, portable crib; kinds: crib, travel gear;
      for: baby sleep
    playpen, play yard
    high chair, feeding chair; brands: Tripp Trapp, Stokke, Antilop; kinds: furniture
    baby bouncer, bouncer, bouncy chair, baby rocker, baby swing; brands: Jumperoo, MamaRoo, Bumbo
    baby walker, push walker
    play mat, baby gym, activity mat; for: tummy time
    baby monitor, baby alarm; brands: Owlet, Nanit, Infant Optics, Angelcare, VTech?; kinds: electronics;
      for: hear the baby
    gripe water, colic drops; brands: Infacol, Mylicon; kinds: medicine; for: colic, wind
    nasal aspirator, snot sucker; brands: NoseFrida
    white noise machine, sound machine; brands: Hatch?, Yogasleep; kinds: electronics; for: sleep
    baby gate, stair gate, safety gate; for: childproofing
    child locks, cabinet locks, cupboard locks; for: childproofing
    outlet covers, socket covers; for: childproofing
    pacifier, dummy, soother, binky, paci, comforter?, dodie, teething ring?; brands: MAM?, NUK; for: soothe the baby
    teether, teething ring, teething toy, soother?; brands: Sophie la Girafe, Sophie the Giraffe; for: teething
    bottle nipples, teats
    bottle sterilizer, bottle steriliser, sterilizer, steriliser
    bottle warmer
    breast pump; brands: Medela, Elvie, Haakaa, Spectra, Medela Swing, Lansinoh?; for: breastfeeding, express milk
    nursing pads, breast pads; for: breastfeeding
    nursing pillow, feeding pillow; brands: Boppy; for: breastfeeding
    bibs
    burp cloths, muslins, muslin squares
    swaddle, swaddling blanket, receiving blanket
    baby sleeping bag, sleep sack; brands: Grobag, Love to Dream, Ergopouch, Halo?
    security blanket, lovey, blankie, comfort blanket, comforter?
    baby bath, baby bathtub
    baby clothes, babywear, layette; kinds: clothes
    onesie, babygro, babygrow, sleepsuit, bodysuit; brands: Wondersuit; kinds: baby clothes
    booties, bootees; kinds: baby clothes
    baby toys; brands: Fisher-Price, VTech; kinds: toys
    rattle; kinds: baby toys
    shape sorter; kinds: baby toys
    stacking cups, stacking rings; kinds: baby toys
    crib mobile, cot mobile, baby mobile; kinds: baby toys`,
  },
  {
    category: 'kitchenware',
    kinds: 'baby gear',
    entries: `
    baby bottles, feeding bottles; brands: Tommee Tippee, Avent, Dr. Brown's
    sippy cup, training cup, toddler cup, beaker?`,
  },
  {
    kinds: 'pet supplies',
    entries: `
    dog supplies, dog, puppy
    cat supplies, cat, kitten
    pet food, kibble; brands: Purina, Royal Canin, Iams, Blue Buffalo
    dog food, puppy food; brands: Pedigree, Bakers?, Black Hawk, Kibbles 'n Bits, Eukanuba, Hill's?, Supercoat;
      kinds: pet food, dog supplies
    cat food, kitten food; brands: Whiskas, Friskies, Fancy Feast, Sheba, Felix?, Meow Mix, Dine?, Go-Cat;
      kinds: pet food, cat supplies
    dog treats, dog biscuits, dog chews; brands: Milk-Bone, Dentastix, Schmackos, Bonio, Greenies, Beggin' Strips;
      kinds: pet food, dog supplies
    cat treats; brands: Dreamies; kinds: pet food, cat supplies
    fish food, fish flakes; brands: Tetra, TetraMin; kinds: pet food
    bird seed, bird food, bird feed; kinds: pet food
    fat balls, suet balls, suet cakes; kinds: bird food
    hay, timothy hay; for: rabbit, guinea pig
    dog leash, dog lead, leash, lead?, tether; brands: Flexi?; kinds: dog supplies; for: walk the dog, walkies,
      dog walk
    pet collar, collar, dog collar, cat collar
    dog harness, harness; brands: Julius-K9, Ruffwear, Halti; kinds: dog supplies; for: walk the dog
    muzzle; kinds: dog supplies
    pet tag, dog tag
    poop bags, poo bags, dog waste bags, doggy bags; kinds: dog supplies; for: walk the dog
    pooper scooper, poop scoop
    puppy pads, pee pads, training pads; kinds: dog supplies
    pet bed
    dog bed, dog basket; kinds: pet bed, dog supplies
    cat bed, cat basket; kinds: pet bed, cat supplies
    dog crate, dog cage; kinds: dog supplies
    kennel, doghouse; kinds: dog supplies
    dog coat, dog jacket; kinds: dog supplies
    dog toys, chew toys, squeaky toys; brands: Kong, Nylabone; kinds: dog supplies
    ball launcher, ball thrower; brands: Chuckit; kinds: dog toys
    pet bowl, dog bowl, cat bowl, pet dish, water bowl
    pet carrier, cat carrier, dog carrier, pet crate; for: vet
    cat litter, kitty litter, litter; brands: Catsan, Tidy Cats, Fresh Step, Breeders Choice, World's Best;
      kinds: cat supplies
    litter box, litter tray; kinds: cat supplies
    litter scoop; kinds: cat supplies
    scratching post, cat scratcher, cat tree, cat tower; kinds: cat supplies
    cat toys; kinds: cat supplies
    catnip; kinds: cat supplies
    cat flap, pet door, cat door, dog door
    pet brush, dog brush, cat brush, slicker brush; brands: Furminator; kinds: pet supplies; for: grooming, shedding
    pet shampoo, dog shampoo
    claw clippers, pet nail clippers, dog nail clippers
    flea treatment, flea and tick treatment, flea drops, flea medicine; brands: Frontline, Bravecto, NexGard, Seresto,
      Advantage?, Advocate?, Revolution?, Simparica, Advantix; for: fleas, ticks, itchy dog
    dewormer, wormer, worming tablets; brands: Drontal, Heartgard; for: worms
    recovery cone, Elizabethan collar, cone of shame
    fish tank, aquarium, fish bowl, goldfish bowl; brands: Fluval
    vivarium, reptile tank, terrarium?
    pet cage, cage
    birdcage, aviary; kinds: pet cage
    rabbit hutch, hutch?; kinds: pet cage
    hamster wheel
    pet bedding, wood shavings
    chicken coop, henhouse, chook pen`,
  },
];
