const SEED_NOTE_TITLES = {
  respiration: { ko: "세포 호흡과 에너지", en: "Cellular respiration" },
  logarithms: { ko: "로그의 뜻과 성질", en: "Logarithms" },
};

/** Returns a seeded note of the user whom `api` acts for. */
export async function getSeedNote(app, name = "respiration", api = app.api) {
  const { items } = await api.get("/notes");
  const { id } = items.find(({ title }) => title === SEED_NOTE_TITLES[name][app.language]);
  return api.get(`/notes/${id}`);
}

export async function shareSeedNote(app) {
  const { api } = await app.createSession("personal");
  const note = await getSeedNote(app, "respiration", api);
  return (await api.put(`/notes/${note.id}/share`)).token;
}

/** Gives the signed-in user a copy of a seeded seven-section note, which a test may change. */
export async function copySeedNote(app) {
  const { id } = await app.api.put(`/shared-notes/${await shareSeedNote(app)}/copy`);
  return app.api.get(`/notes/${id}`);
}
