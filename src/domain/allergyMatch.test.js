import { ALLERGEN_CODES, matchAllergens, selectPreviewDishes } from "./allergyMatch";

describe("matchAllergens", () => {
  test("acceptance 4: matches the codes that the dish and the student share", () => {
    const match = matchAllergens({ name: "어묵국", allergens: [5, 6] }, [2, 5]);

    expect(match).toEqual({ matchedCodes: [5], possibleCodes: [], isFlagged: true });
  });

  test("flags nothing when no allergies are saved", () => {
    const match = matchAllergens({ name: "새우 치즈 볶음밥", allergens: [2, 9] }, []);

    expect(match.isFlagged).toBe(false);
  });

  test("does not repeat a listed allergen as a possible one", () => {
    const match = matchAllergens({ name: "새우튀김", allergens: [9] }, [9]);

    expect(match.possibleCodes).toEqual([]);
  });

  test.each([
    ["멸치땅콩볶음", 4],
    ["마늘새우구이", 9],
    ["바나나우유", 2],
    ["치즈떡볶이", 2],
    ["꽃게탕", 8],
    ["통밀쿠키", 6],
    ["땅콩호박과 땅콩", 4],
    ["Roasted Peanuts", 4],
    ["야쿠르트", 2],
    ["Cheesecake", 2],
    ["오이맛살무침", 8],
    ["새우볶음".normalize("NFD"), 9],
  ])("reports that %s may contain allergen %i when its codes omit it", (name, code) => {
    const match = matchAllergens({ name, allergens: [] }, [code]);

    expect(match).toEqual({ matchedCodes: [], possibleCodes: [code], isFlagged: true });
  });

  test.each([
    ["고소한우유", 2],
    ["멸치땅콩호박씨볶음", 4],
    ["돼지감자짜글이", 10],
    ["새우삼겹볶음", 10],
    ["치킨무스비", 15],
    ["야채소고기죽", 16],
  ])("an exclusion that spans two words of %s does not hide allergen %i", (name, code) => {
    expect(matchAllergens({ name, allergens: [] }, [code]).possibleCodes).toEqual([code]);
  });

  test.each([
    "가게 주스",
    "밀감",
    "휴게소 감자",
    "굴비구이",
    "돼지감자칩",
    "땅콩호박찜",
    "Eggplant",
  ])("finds no allergen in the name %s", (name) => {
    expect(matchAllergens({ name, allergens: [] }, ALLERGEN_CODES).isFlagged).toBe(false);
  });

  test.each([
    ["땅콩조림", 5],
    ["메밀묵", 6],
    ["새우유부국", 2],
    ["스파게티", 8],
  ])("does not mistake part of %s for allergen %i", (name, code) => {
    expect(matchAllergens({ name, allergens: [] }, [code]).isFlagged).toBe(false);
  });
});

describe("selectPreviewDishes", () => {
  const rice = { name: "밥", allergens: [] };
  const soup = { name: "국", allergens: [5] };
  const yogurt = { name: "요거트", allergens: [] };
  const pudding = { name: "푸딩", allergens: [2] };
  const menu = [rice, soup, yogurt, pudding];

  test("omits the last unflagged dishes first", () => {
    expect(selectPreviewDishes(menu, [2], 3)).toEqual([rice, yogurt, pudding]);
  });

  test("keeps every flagged dish when they exceed maxCount", () => {
    expect(selectPreviewDishes(menu, [2, 5], 1)).toEqual([soup, yogurt, pudding]);
  });
});
