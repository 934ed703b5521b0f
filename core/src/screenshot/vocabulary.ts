// Word stems in normalised, lower-case text. They are hints: the parser also works without any of them.

function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"));
}

export type LabelRole =
  | "distance"
  | "duration"
  | "elapsed"
  | "pace"
  | "speed"
  /** A record, a lap or a goal: a figure of the right kind that is not the run's total. */
  | "partial"
  | "clock"
  | "run-count"
  | "other";

/** The first match wins, so a qualifier ("best pace") precedes the noun that it qualifies. */
const ROLE_PATTERNS: [LabelRole, RegExp][] = [
  [
    "partial",
    joinPatterns(
      /best|fastest|slowest|longest|\bma(x|ks)|re[ck]or|\bp[rb]\b|\blap\b|goal|target|remaining|predict/,
      /adjusted|\bgap\b|effort|current|schnellst|meilleur|mejor|melhor|miglior|snelst|najlep|ziel|obje[ct]/,
      /terbaik|tercepat/,
      /最[速快佳高大]|ベスト|目[標标]|최[고대]|목표|лучш|рекорд|макс|цель/,
    ),
  ],
  [
    "other",
    joinPatterns(
      /[ck]alor|energ|elev|ascen|descen|gain|cline|altit|heart|\bhr\b|[ck]aden|stride|steps?\b|power|effect|vo2/,
      /recover|contact|zone|sleep|shoe|gear|hohe|anstieg|herz|puls|schritt|denivel|desnivel|dislivel|frequen/,
      /frecuen|pass?os|passada|心拍|心率|高[低度]|標高|海拔|爬升|消[費耗]|カロリ|ピッチ|[步歩][数频幅]|[接触]地/,
      /칼로리|심박|고도|케이던스|걸음|보폭|калори|пульс|высот|шаг/,
    ),
  ],
  [
    "pace",
    /pace|ritmo|allure|\bpasso\b|rythme|(gem|sr|snitt|ort)\S* ?tempo|laju|ペース|配速|페이스|темп|เพซ/,
  ],
  ["speed", /speed|geschw|vitesse|veloci|snelheid|hastighet|predkosc|kecepatan|速度|[时時]速|속도|скорост/],
  [
    "elapsed",
    /elapsed|verstrichen|ecoule|transcurr|decorrid|trascors|verstreken|[経释經][過过]|经过|耗[时時]|경과|прошедш/,
  ],
  ["clock", /\b(start(ed|zeit)?|end(ed)?|beginn|debut|inicio|inizio)\b|[開开]始|終了|结束|시작|종료|начал/],
  [
    "duration",
    joinPatterns(
      /time|\bdur[ae]|moving|zeit|dauer|temps|tiempo|tempo|tijd|duur|\btid\b|czas|\bsure|waktu|aika|kesto/,
      /[時时][間间长長]|用[时時]|タイム|시간|время|длительн|เวลา/,
    ),
  ],
  [
    "distance",
    /d[iy]stan|strecke|entfernung|a[fv]stand|mesafe|jarak|matka|距[離离]|里程|거리|дистанц|расстоян|ระยะ/,
  ],
  [
    "run-count",
    joinPatterns(
      /^(total )?(runs|activities|workouts|sessions|laufe|aktivitaten|courses|activites|carreras|corridas)$/,
      /^(ac?tividades|corse|biegi|ラン|回|次|러닝|회)$|[回次]数|횟수|пробежк[аи]$|забеги/,
    ),
  ],
];

export function findLabelRole(text: string): LabelRole | undefined {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Heads the totals of a week, a month or a year. */
export const PERIOD_PATTERN = joinPatterns(
  /week(?!end|day| ?\d)|month|\byear|all.?time|^all$|lifetime|totals|statisti|woche|monat|\bjahr|semaine|\bmois\b/,
  /semana|\bmes\b|settiman|\bmese\b|maand|tydzien|tygod|miesiac|vecka|hafta|minggu ?ini|bulan|(?<!по)недел|месяц/,
  /tyden|mesic|\bheten\b|\bheti\b|honap|viikko|\bu[gk]en?\b|maned|manad|saptaman|\btuan\b|สัปดาห์|εβδομ/,
  /[今本先上][週周月年]|[週月年]間|累[计計][距里跑]|^[週周月年주월년]$|이번 ?[주달]|[주월연]간|누적|^(전체|すべて)$|^20\d\d ?[年년] ?\d+ ?[月월]$/,
);

export const RUN_PATTERN = joinPatterns(
  /\brun|jog|treadmill|lauf|course|carrera|\bcorr[ie]|corsa|hardlo|bieg|lopning|kosu|\blari|бег/,
  /ラン|跑|러닝|달리기/,
);

export const OTHER_SPORT_PATTERN = joinPatterns(
  /\bride\b|cycl|\bbik(e|ing)|walk|\bhik(e|ing)|swim|rowing|\bski(ing)?\b|elliptical|radfahr|wander|gehen/,
  /\bvelo\b|marche\b|randonn|ciclis|\bbici|pedal|camin[ah]|cammin|fiets|wandel|rower|sepeda|велос|ходьб/,
  /サイクリング|ライド|ウォーキング|[骑騎]行|步行|健走|徒步|游泳|자전거|사이클|라이딩|걷기|수영/,
);

/** Indexed like `Date.getDay`. */
export const WEEKDAY_PATTERNS = [
  "sun(day)?|sonntag|zondag|dimanche|domingo|domenica|niedziela|воскресенье|minggu|vasarnap|日曜|星期[日天]|일요일",
  "mon(day)?|montag|maandag|lundi|lunes|lunedi|segunda|poniedziałek|понедельник|senin|hetfo|月曜|星期一|월요일",
  "tue(s|sday)?|dienstag|dinsdag|mardi|martes|martedi|terca|wtorek|вторник|selasa|kedd|火曜|星期二|화요일",
  "wed(nesday)?|mittwoch|woensdag|mercredi|miercoles|mercoledi|quarta|sroda|среда|rabu|szerda|水曜|星期三|수요일",
  "thu(rs|rsday)?|donnerstag|donderdag|jeudi|jueves|giovedi|quinta|czwartek|четверг|kamis|csutortok|木曜|星期四|목요일",
  "fri(day)?|freitag|vrijdag|vendredi|viernes|venerdi|sexta|piatek|пятница|jumat|pentek|金曜|星期五|금요일",
  "sat(urday)?|samstag|zaterdag|samedi|sabado|sabato|sobota|суббота|sabtu|szombat|土曜|星期六|토요일",
].map((source) => new RegExp(`(?<![a-z])(?:${source})(?![a-z])`));

/** Miles are in everyday use only where English is. */
export const ENGLISH_PATTERN = /\b(time|pace|distance|duration|calories|run|avg)\b|\d ?at ?\d|\d ?[ap]m\b/;
