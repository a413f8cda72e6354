const CLUB_STYLES = [
  { pattern: /천체|천문|우주|astronom|space/i, icon: "planet", hueName: "indigo" },
  {
    pattern: /밴드|합창|음악|오케스트라|댄스|band|choir|music|orchestra|dance/i,
    icon: "musical-notes",
    hueName: "fuchsia",
  },
  { pattern: /코딩|컴퓨터|로봇|coding|comput|robot/i, icon: "code-slash", hueName: "teal" },
  { pattern: /방송|신문|broadcast|radio|news/i, icon: "mic", hueName: "orange" },
  { pattern: /독서|도서|문예|토론|book|reading|debate/i, icon: "library", hueName: "pink" },
  { pattern: /과학|실험|science/i, icon: "flask", hueName: "green" },
  { pattern: /미술|만화|디자인|\barts?\b|comic|design/i, icon: "color-palette", hueName: "violet" },
  { pattern: /사진|영화|영상|photo|film/i, icon: "camera", hueName: "cyan" },
  { pattern: /축구|농구|배구|야구|스포츠|ball|soccer|sport/i, icon: "football", hueName: "blue" },
  { pattern: /봉사|volunteer/i, icon: "heart", hueName: "pink" },
];

/** Returns the `icon` and `hueName` that suit a club's name. */
export function getClubStyle(name) {
  return (
    CLUB_STYLES.find(({ pattern }) => pattern.test(name)) ?? { icon: "people", hueName: "sky" }
  );
}
