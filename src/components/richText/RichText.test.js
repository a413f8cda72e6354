import { fireEvent, render, screen } from "@testing-library/react-native";

import { createTestAdapters } from "../../../testing/createTestAdapters";
import { AdapterProvider } from "../../device/AdapterContext";
import { i18n } from "../../i18n";
import { describeFormula } from "./formulaSpeech";
import { getFormulaSvg } from "./formulaSvg";
import { getPlainText, listSentences } from "./markdownParser";
import { RichText } from "./RichText";

function renderMarkdown(markdown, { isScreenReaderEnabled, ...props } = {}) {
  render(
    <AdapterProvider value={createTestAdapters({ isScreenReaderEnabled })}>
      <RichText {...props}>{markdown}</RichText>
    </AdapterProvider>,
  );
}

const getFormulas = () => screen.queryAllByRole("img").map((image) => image.props["aria-label"]);

beforeEach(() => i18n.changeLanguage("en"));

describe("RichText", () => {
  test("applies emphasis that ends in punctuation before a Korean particle", () => {
    renderMarkdown("**광합성(光合成)**은 빛을 쓴다.");

    expect(screen.getByText("광합성(光合成)은 빛을 쓴다.")).toBeOnTheScreen();
  });

  test("underlines emphasis in text that is already bold", () => {
    renderMarkdown("Which is **not** true?", { variant: "title" });

    expect(screen.getByText("not")).toHaveStyle({ textDecorationLine: "underline" });
  });

  test.each([
    ["an image", "![scan](https://example.com/scan.png)"],
    ["a link", "[open](https://example.com)"],
    ["raw HTML", "<b>bold</b>"],
    ["a range written with tildes", "3~~5쪽과 7~~9쪽"],
    ["dollar amounts", "It costs $5, or $10 for two."],
    ["a range of dollar amounts", "About $5-$10."],
  ])("shows %s as literal text", (_, markdown) => {
    renderMarkdown(markdown);

    expect(screen.getByText(markdown)).toBeOnTheScreen();
  });

  test.each([
    ["넓이는 $\\pi r^2$이다.", ["π r squared"]],
    ["Pay $5 for $x$ apples.", ["x"]],
    ["So \\(a_1*b_1\\) and $a_2*b_2$.", ["a 1 ∗ b 1", "a 2 ∗ b 2"]],
    ["Sum:\n$$\na\n+ b\n$$\nDone.", ["a + b"]],
    ["$$x=1 \\tag{2}$$", ["x = 1 ( 2 )"]],
    ["\\[\\frac{1}{2}\\]", ["1 over 2"]],
  ])("typesets the formulas of %j", (markdown, expectedFormulas) => {
    renderMarkdown(markdown);

    expect(getFormulas()).toEqual(expectedFormulas);
  });

  test("keeps the text that follows a block formula on its line", () => {
    renderMarkdown("$$x=1$$이다.\n\n다음 문단");

    expect(screen.getByText("다음 문단")).toBeOnTheScreen();
  });

  test.each([
    ["is invalid", "\\frac{a}{b"],
    ["makes MathJax throw", "\\unicode{x110000}"],
    ["would load an image", '\\mmlToken{mglyph}[src="a.png" width="1" height="1"]{}'],
    ["gives malformed SVG", "\\style{font-family:'a\"<'}{x}"],
    ["is too large to draw", "\\rule{900em}{900em}"],
  ])("shows the source of a formula that %s", (_, tex) => {
    renderMarkdown(`$${tex}$`);

    expect(screen.getByText(tex)).toBeOnTheScreen();
  });

  test("gives a screen reader an inline formula as part of its sentence", () => {
    renderMarkdown("Solve $x+1=3$ first.", { isScreenReaderEnabled: true });

    expect(screen.getByText("Solve x + 1 = 3 first.")).toBeOnTheScreen();
  });

  test("has no fixed line height in a paragraph with a tall formula", () => {
    renderMarkdown("Plain $x$\n\nTall $\\dfrac{a}{b}$");

    expect(screen.getByText(/^Plain/)).toHaveStyle({ lineHeight: 22 });
    expect(screen.getByText(/^Tall/)).not.toHaveStyle({ lineHeight: 22 });
  });

  test("numbers a list from its first marker", () => {
    renderMarkdown("3. one\n4. two");

    expect(screen.getByText("4.")).toBeOnTheScreen();
  });

  test("draws the cells of a Markdown table, an empty one included", () => {
    renderMarkdown("| Stage | Site |\n|---|---|\n| | Matrix |");

    expect(screen.getByText("Matrix")).toBeOnTheScreen();
  });

  test("leaves a date as text in inline mode", () => {
    renderMarkdown("1789. 7. 14.", { isInline: true });

    expect(screen.getByText("1789. 7. 14.")).toBeOnTheScreen();
  });

  test("reports the index of a long-pressed sentence", () => {
    const onSentencePress = jest.fn();
    renderMarkdown("첫째다. 둘째다.\n\n- 셋째다.", { onSentencePress });

    fireEvent(screen.getByText("셋째다."), "longPress");

    expect(onSentencePress).toHaveBeenCalledWith(2);
  });
});

describe("listSentences", () => {
  test.each([
    ["**ATP**를 얻는다. 열도 난다.", ["ATP를 얻는다.", "열도 난다."]],
    ["Pi is 3.14, i.e. about three. Yes!", ["Pi is 3.14, i.e. about three.", "Yes!"]],
    ["**One. Two** end. Three", ["One. Two end.", "Three"]],
    ["It is $x$. Next  \nline", ["It is $x$.", "Next", "line"]],
  ])("splits %j", (markdown, expectedSentences) => {
    expect(listSentences(markdown)).toEqual(expectedSentences);
  });
});

test("getPlainText removes emphasis marks", () => {
  expect(getPlainText("1. **ATP** is *spent*")).toBe("1. ATP is spent");
});

test("getPlainText describes formulas and keeps dollar amounts", () => {
  expect(getPlainText("Pay $5 for $\\frac{1}{2}$.\n\n$$x^2$$\nDone")).toBe(
    "Pay $5 for 1 over 2. x squared Done",
  );
});

describe("describeFormula", () => {
  test.each([
    ["\\frac{a+b}{2}", "(a + b) over 2"],
    ["\\sqrt{2} \\ne \\sqrt[3]{x^{10}}", "square root of 2 ≠ root 3 of x to the power 10"],
    ["\\log_a N", "log a N"],
    ["\\sum_{k=1}^{n} k", "∑ from k = 1 to n k"],
    ["\\overline{AB} = \\vec{v}", "A B bar = vector v"],
    ["x_1^2", "x 1 squared"],
    ["\\angle A = 30^\\circ", "∠ A = 30°"],
    ["\\mathrm{Na^+}", "Na+"],
    ["\\langle a \\rangle", "⟨ a ⟩"],
    ["\\text{삼각형의 넓이}", "삼각형의 넓이"],
    ["\\begin{pmatrix}1&2\\\\3&4\\\\5&6\\end{pmatrix}", "1, 2; 3, 4; 5, 6"],
  ])("reads %s as words and symbols", (tex, expectedText) => {
    expect(describeFormula(tex)).toBe(expectedText);
  });

  test("reads the denominator first in Korean", async () => {
    await i18n.changeLanguage("ko");

    expect(describeFormula("\\frac{1}{3}")).toBe("3분의 1");
  });
});

test("the frame of an array is an outline and not a filled box", () => {
  const { xml } = getFormulaSvg("\\begin{array}{|c|}\\hline a\\\\\\hline\\end{array}", true);

  expect(xml).toContain('<rect fill="none" stroke-width="70"');
});

describe("a stretched glyph", () => {
  test.each([
    "\\overline{ABC}",
    "\\overrightarrow{ABC}",
    "\\begin{cases}1\\\\2\\\\3\\\\4\\end{cases}",
  ])("of %s is not in a nested svg element", (tex) => {
    expect(getFormulaSvg(tex, true).xml.match(/<svg/g)).toHaveLength(1);
  });

  test("keeps its position and is clipped to the width of its base", () => {
    const { xml } = getFormulaSvg("\\overline{ABC}", true);

    expect(xml).toContain('<g transform="translate(0,148) translate(-567.3,-148)">');
    expect(xml).toContain('<rect x="567.3" y="148" width="2269" height="237"/></clipPath>');
  });
});
