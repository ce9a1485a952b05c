import { ACCESSORIES } from './accessories';
import { BABY_AND_PETS } from './babyAndPets';
import { BOOKS_AND_MUSIC } from './booksAndMusic';
import { BROAD_KINDS } from './broadKinds';
import { CAR } from './car';
import { CELEBRATIONS } from './celebrations';
import { CLEANING } from './cleaning';
import { CLOTHES } from './clothes';
import { CONTAINERS } from './containers';
import { COOKWARE } from './cookware';
import { CRAFTS } from './crafts';
import { DESCRIBING_WORDS } from './describingWords';
import { DOCUMENTS } from './documents';
import { ELECTRONICS } from './electronics';
import { FRESH_FOOD } from './freshFood';
import { FURNISHINGS } from './furnishings';
import { FURNITURE } from './furniture';
import { GARDEN } from './garden';
import { HAIR_AND_TOILETRIES } from './hairAndToiletries';
import { HARDWARE } from './hardware';
import { HEALTH } from './health';
import { KEEPSAKES } from './keepsakes';
import { KITCHEN_UTENSILS } from './kitchenUtensils';
import { LAUNDRY_AND_SEWING } from './laundryAndSewing';
import { MAKEUP_AND_SKINCARE } from './makeupAndSkincare';
import { PANTRY } from './pantry';
import { POWER_AND_SAFETY } from './powerAndSafety';
import { PRODUCE } from './produce';
import { ROOMS } from './rooms';
import { SEASONS } from './seasons';
import { SNACKS_AND_DRINKS } from './snacksAndDrinks';
import { SPORTS } from './sports';
import { STATIONERY } from './stationery';
import { TABLEWARE } from './tableware';
import { TOOLS } from './tools';
import type { Topic } from './topic';
import { TOYS_AND_GAMES } from './toysAndGames';

export const TOPICS: readonly Topic[] = [
  ACCESSORIES,
  BABY_AND_PETS,
  BOOKS_AND_MUSIC,
  BROAD_KINDS,
  CAR,
  CELEBRATIONS,
  CLEANING,
  CLOTHES,
  CONTAINERS,
  COOKWARE,
  CRAFTS,
  DESCRIBING_WORDS,
  DOCUMENTS,
  ELECTRONICS,
  FRESH_FOOD,
  FURNISHINGS,
  FURNITURE,
  GARDEN,
  HAIR_AND_TOILETRIES,
  HARDWARE,
  HEALTH,
  KEEPSAKES,
  KITCHEN_UTENSILS,
  LAUNDRY_AND_SEWING,
  MAKEUP_AND_SKINCARE,
  PANTRY,
  POWER_AND_SAFETY,
  PRODUCE,
  ROOMS,
  SEASONS,
  SNACKS_AND_DRINKS,
  SPORTS,
  STATIONERY,
  TABLEWARE,
  TOOLS,
  TOYS_AND_GAMES,
];
