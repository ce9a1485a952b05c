import type { WordList } from './wordList';

/** Make-up, skin, hair, nails, fragrance and shaving, and toiletries. */
export const COSMETICS: WordList = {
  names: `
  makeup, makeup bag, makeup brushes, makeup sponge, makeup mirror, makeup remover, makeup wipes, foundation, concealer,
  face primer, BB cream, CC cream, face powder, setting powder, setting spray, powder puff, compact mirror, blush,
  blusher, bronzer, contour palette, highlighter palette, eyeshadow, eyeshadow palette, eyeliner, eye pencil,
  eyebrow pencil, brow gel, mascara, false eyelashes, lash glue, eyelash curler, lipstick, lip gloss, lip balm,
  lip liner, lip tint, lip oil, ChapStick, beauty blender, blotting paper,

  moisturizer, moisturiser, face cream, day cream, night cream, eye cream, hand cream, foot cream, body lotion,
  body butter, body oil, body scrub, face wash, cleanser, cleansing oil, cleansing balm, micellar water, toner, serum,
  retinol, face mask, sheet masks, clay mask, face scrub, exfoliator, face mist, face oil, face wipes, acne cream,
  pimple patches, pore strips, sunscreen, sun cream, sunblock, after-sun, self-tanner, fake tan, aloe vera gel,
  Vaseline, petroleum jelly, jade roller, gua sha, cotton pads, cotton balls, cotton swabs, cotton buds, cotton wool,
  Q-tips,

  shampoo, dry shampoo, conditioner, leave-in conditioner, hair mask, hair oil, hairspray, hair gel, hair wax,
  hair mousse, pomade, heat protectant, hair dye, hairbrush, comb, hair dryer, blow dryer, hair straightener, flat iron,
  curling iron, curling wand, curling tongs, hair rollers, hair ties, hair bands, hair clips, hairpins, bobby pins,
  scrunchies, headband, barrettes, hair extensions, wig, shower cap,

  nail polish, nail varnish, nail polish remover, base coat, top coat, nail file, emery boards, nail clippers,
  nail scissors, nail brush, nail buffer, nail glue, cuticle oil, press-on nails, false nails, manicure set,
  pumice stone, foot file, tweezers,

  perfume, cologne, eau de toilette, eau de parfum, body spray, body mist, deodorant, antiperspirant, aftershave, razor,
  razor blades, electric shaver, shaving cream, shaving foam, shaving gel, shaving brush, beard oil, beard trimmer,
  hair clippers, epilator, wax strips, hair removal cream,

  toothbrush, electric toothbrush, toothbrush heads, toothpaste, dental floss, mouthwash, water flosser,
  whitening strips, soap, bar soap, body wash, shower gel, bubble bath, bath bombs, bath salts, loofah, talcum powder,
  baby powder, baby oil, essential oils, tampons, sanitary pads, sanitary towels, panty liners, menstrual cup,
  contact lens solution, toiletry bag, wash bag, travel toiletries`,
  alsoKnown: `
  cosmetics, toiletries, skincare, primer, compact, pressed powder, loose powder, compact powder, translucent powder,
  powder brush, contour, contour stick, illuminator, highlighter stick, liquid highlighter, face highlighter,
  highlighter powder, rouge, kohl, kajal, kohl pencil, eyeliner pencil, eyeliner pen, liquid liner, brow pencil,
  brow pen, lip pencil, lip liner pencil, lip crayon, lip stain, lip salve, lashes, eyelashes, eyelash glue,
  blending sponge, beauty sponge, vanity mirror, vanity case, hand mirror, pocket mirror, face paint, body glitter,
  lotion, balm, moisturizing cream, moisturising cream, cold cream, anti-aging cream, anti-ageing cream, wrinkle cream,
  spot cream, shea butter, cocoa butter, cleansing milk, cleansing water, cleansing wipes, facial wipes,
  makeup remover wipes, makeup brush cleaner, rose water, witch hazel, hyaluronic acid, salicylic acid, glycolic acid,
  niacinamide, exfoliant, exfoliating gloves, tanning mitt, sugar scrub, salt scrub, mud mask, eye patches, SPF,
  suntan lotion, tanning oil, aloe gel, argan oil, tea tree oil, rosehip oil, jojoba oil, massage oil, cotton rounds,
  cotton wool pads, cotton wool balls, Nivea, CeraVe, Listerine, styling gel, styling cream, styling mousse, curl cream,
  sea salt spray, texturizing spray, heat protection spray, detangler, hair clay, hair putty, hair paste, hair chalk,
  hair bleach, hair color, hair colour, hair diffuser, hair scissors, hair ribbon, hair bow, hair rubber bands,
  hair elastics, hair grips, kirby grips, hair slides, hair bobbles, claw clips, ponytail holders, hairnet, round brush,
  paddle brush, straightener, straightening iron, curlers, hot rollers, scrunchie, scrunchy, gel polish, gel nails,
  fake nails, acrylic nails, stick-on nails, nail stickers, nail lamp, nail cutter, toenail clippers, cuticle pusher,
  cuticle remover, acetone, manicure, pedicure, pumice, fragrance, parfum, shaver, nose trimmer, hair trimmer, clippers,
  beard scissors, Dopp kit, floss, flosser, floss picks, dental picks, interdental brushes, tongue scraper,
  tongue cleaner, mouth rinse, soap bar, shampoo bar, bath sponge, shower sponge, shower puff, bath oil, bath soak,
  Epsom salts, talc, sanitary napkins, period pads, maxi pads, lens solution, contact lenses, contact lens, toilet bag,
  hair mousses`,
};
