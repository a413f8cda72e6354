const PAGES = [
  `<h1>Unit 2. Cells and Energy</h1>
   <h2>1. Photosynthesis</h2>
   <p>Photosynthesis is the process that stores light energy in glucose.
   Chlorophyll is the green pigment that absorbs light in a leaf.
   The chloroplast is the organelle where glucose is made.
   Stomata are the pores through which carbon dioxide enters a leaf.</p>`,
  `<h2>2. Cellular respiration</h2>
   <p>Respiration is the process that releases the energy stored in glucose.
   Glycolysis is the stage that splits glucose in the cytoplasm.
   The mitochondrion is the organelle that produces most of the energy carriers.
   Oxygen is the final acceptor of electrons in the transport chain.</p>`,
  `<h2>3. Fermentation</h2>
   <p>Fermentation is the breakdown of glucose without any oxygen.
   Yeast is the organism that turns sugar into ethanol and carbon dioxide.
   Lactate is the product that muscles make during hard exercise.
   An enzyme is a protein that speeds up one reaction in a cell.</p>`,
];

/** Prints a three-page handout with the browser and returns it as a file for the picker. */
export async function createHandoutPdf(context) {
  const page = await context.newPage();
  await page.setContent(
    PAGES.map((html) => `<section style="break-after: page">${html}</section>`).join(""),
  );
  const buffer = await page.pdf({ format: "A4", margin: { top: 60, left: 60, right: 60 } });
  await page.close();
  return { name: "cells.pdf", mimeType: "application/pdf", buffer };
}
