import type { WordList } from './wordList';

/** Winter clothing, snow and heating, summer and the beach, and holidays. */
export const SEASONAL: WordList = {
  names: `
  winter coat, winter jacket, down jacket, puffer jacket, parka, wool coat, snowsuit, snow boots, winter boots,
  snow pants, scarf, wool scarf, gloves, winter gloves, mittens, beanie, woolly hat, wool hat, bobble hat, earmuffs,
  balaclava, neck warmer, snood, leg warmers, hand warmers, thermals, thermal underwear, long johns, base layers,
  wool socks, wool sweater, wool jumper, winter clothes,

  skis, ski boots, ski poles, ski goggles, ski jacket, ski pants, salopettes, snowboard, snowshoes, ice skates, sled,
  sledge, toboggan, snow shovel, snow blower, snow chains, snow tires, winter tyres, ice scraper, ice melt, de-icer,
  rock salt, antifreeze, space heater, fan heater, patio heater, oil-filled radiator, electric blanket, heated blanket,
  flannel sheets, winter duvet, draft stopper, draught excluder, firewood,

  summer clothes, swimsuit, swimming costume, bathing suit, bikini, swim trunks, swimming trunks, swim shorts,
  board shorts, rash guard, sarong, sundress, sandals, flip-flops, water shoes, sun hat, straw hat, sunglasses,
  beach towel, beach umbrella, beach bag, beach chair, beach ball, beach tent, beach toys, bucket and spade, parasol,
  patio umbrella, deck chair, sun lounger, hammock, paddling pool, kiddie pool, inflatable pool, pool float,
  pool noodles, water wings, water guns, snorkel, bodyboard, picnic blanket, picnic basket, cooler, cool box, sprinkler,
  insect repellent, bug spray, mosquito net, citronella candles, fan, desk fan, tower fan, portable air conditioner,
  summer duvet,

  Christmas tree, Christmas tree stand, Christmas lights, Christmas decorations, Christmas ornaments,
  Christmas stockings, Christmas cards, Christmas crackers, Christmas jumper, Christmas sweater, baubles, tinsel,
  garland, wreath, tree skirt, tree topper, fairy lights, string lights, nativity set, Advent calendar, Santa hat,
  snow globe, mistletoe, holiday decorations, Halloween decorations, Halloween costume, pumpkin carving kit,
  jack-o'-lantern, Easter decorations, Easter basket, Easter eggs, Thanksgiving decorations, menorah, dreidel,
  Diwali lamps, Ramadan lantern, Lunar New Year decorations, Valentine's decorations, fireworks, sparklers`,
  alsoKnown: `
  beanies, mitts, muffler, gaiter, down coat, down vest, puffer coat, puffer vest, puffer, padded jacket, padded coat,
  fur coat, fur hat, duffle coat, peacoat, overcoat, heavy coat, warm coat, knit hat, knitted hat, knit cap, woolen hat,
  woollen hat, trapper hat, toque, fleece jacket, fleece, Ugg boots, Uggs, crampons, ice grips, sleigh, road salt, grit,
  windshield scraper, windscreen scraper, heater, radiator, heated throw, kindling, swimwear, beachwear, tankini,
  espadrilles, Panama hat, sun visor, sunshade, sun umbrella, lawn chair, pool, pool toys, sand toys, floaties, lilo,
  swim ring, rubber ring, water pistol, water balloons, snorkel mask, snorkel gear, snorkeling gear, boogie board,
  cooler bag, cool bag, ice chest, picnic hamper, picnic mat, picnic rug, mosquito repellent, mosquito spray,
  mosquito coils, bug zapper, air conditioner, AC unit, air cooler, ornaments, icicle lights, tree lights,
  twinkle lights, tree stand, artificial tree, nativity scene, nativity, Elf on the Shelf, snowman, reindeer, Santa,
  Santa Claus, Easter bunny, Christmas candles, Advent candles, fake cobwebs, fake snow, diyas, Seder plate,
  Christmas books, swimming goggles, swim goggles, swim cap`,
};
