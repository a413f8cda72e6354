async function giveAnyAnswer(app) {
  const field = app.getField("quizzes:question.answerLabel");
  if (await field.isVisible()) {
    await field.fill("?");
  } else {
    await app.page.getByRole("radio").filter({ visible: true }).first().click();
  }
}

/** Goes through the questions of the open quiz or review, and submits the answers. */
export async function answerAllQuestions(app, { skipsFirst = false } = {}) {
  const getCounter = (name) => app.page.getByRole("heading", { name, exact: true });
  const questionCount = Number((await getCounter(/^1 \/ \d+$/).textContent()).split(" / ")[1]);

  for (let number = 1; number <= questionCount; number++) {
    await getCounter(`${number} / ${questionCount}`).waitFor();
    if (number > 1 || !skipsFirst) await giveAnyAnswer(app);
    await app.getButton(number < questionCount ? "common:next" : "quizzes:question.submit").click();
  }
  if (skipsFirst) {
    const name = app.t("quizzes:question.submit");
    await app.page.getByRole("alertdialog").getByRole("button", { name }).click();
  }
}
