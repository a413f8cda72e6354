import { fireEvent, render, screen } from "@testing-library/react-native";

import { createTestAdapters } from "../../../testing/createTestAdapters";
import { AdapterProvider } from "../../device/AdapterContext";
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

describe("RichText", () => {
  test("applies emphasis that ends in punctuation before a Korean particle", () => {
    renderMarkdown("**광합성(光合成)**은 빛을 쓴다.");

    expect(screen.getByText("광합성(光合成)은 빛을 쓴다.")).toBeOnTheScreen();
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
    ["넓이는 $\\pi r^2$이다.", ["\\pi r^2"]],
    ["Pay $5 for $x$ apples.", ["x"]],
    ["So \\(a_1*b_1\\) and $a_2*b_2$.", ["a_1*b_1", "a_2*b_2"]],
    ["Sum:\n$$\na\n+ b\n$$\nDone.", ["a\n+ b"]],
    ["$$x=1 \\tag{2}$$", ["x=1 \\tag{2}"]],
    ["\\[\\frac{1}{2}\\]", ["\\frac{1}{2}"]],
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
    ["is too large to draw", "\\rule{900em}{900em}"],
  ])("shows the source of a formula that %s", (_, tex) => {
    renderMarkdown(`$${tex}$`);

    expect(screen.getByText(tex)).toBeOnTheScreen();
  });

  test("gives a screen reader an inline formula as part of its sentence", () => {
    renderMarkdown("Solve $x+1=3$ first.", { isScreenReaderEnabled: true });

    expect(screen.getByText("Solve x+1=3 first.")).toBeOnTheScreen();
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

test("the frame of an array is an outline and not a filled box", () => {
  const { xml } = getFormulaSvg("\\begin{array}{|c|}\\hline a\\\\\\hline\\end{array}", true);

  expect(xml).toContain('<rect fill="none" stroke-width="70"');
});
