/** `tone` names a colour set in the theme; `sourceId` names a statement in content/sources.json. */
export const GAPS = {
  breakfast: {
    name: 'breakfast',
    settingName: 'gapBreakfastMin',
    icon: 'restaurant',
    tone: 'breakfast',
    sourceId: 'breakfast-gap',
  },
  coffee: {
    name: 'coffee',
    settingName: 'gapCoffeeMin',
    icon: 'cafe',
    tone: 'coffee',
    sourceId: 'coffee-gap',
  },
  mineral: {
    name: 'mineral',
    settingName: 'gapMineralMin',
    icon: 'medical',
    tone: 'mineral',
    sourceId: 'mineral-gap',
  },
  meal: {
    name: 'meal',
    settingName: 'gapMealMin',
    icon: 'restaurant',
    tone: 'breakfast',
    sourceId: 'meal-gap',
  },
};

export const GAPS_BY_MODE = {
  morning: [GAPS.breakfast, GAPS.coffee, GAPS.mineral],
  bedtime: [GAPS.meal],
};
