import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NewItemStart } from '../domain/forms/itemForm';
import type { PlanStart } from '../domain/forms/planForm';
import type { Place } from '../domain/rules/items';

/** Screens inside every tab, above its tab bar. `Start` is the tab's own first screen. */
type DetailRoutes = {
  Start: undefined;
  Space: { spaceId: string; categoryId?: string };
  Categories: undefined;
  Category: { categoryId: string };
  Plan: { planId: string };
  Checklists: undefined;
  Checklist: { checklistId: string };
  Tips: undefined;
  Tip: { tipId: string };
  Board: undefined;
  Backup: undefined;
};

export type TabName = 'Home' | 'Search' | 'Planner' | 'Calendar' | 'More';

export type TabRoutes = Record<TabName, NavigatorScreenParams<DetailRoutes>>;

/** Screens that cover the tab bar, so that a form can only be left through its own guard. */
type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Recovery: undefined;
  SpaceForm: { spaceId?: string; beforeSpaceId?: string };
  /** A new item with no place given opens in the one last used. */
  ItemForm: { itemId?: string } & Partial<NewItemStart>;
  AddSeveral: Place | undefined;
  PlanForm: { planId?: string; start?: PlanStart };
  PostEditor: { postId?: string };
};

/** Navigating passes up to whichever navigator has the route, so a screen can name any of them. */
export type Routes = DetailRoutes & TabRoutes & RootRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
