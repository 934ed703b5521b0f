// Regular expression sources for units in lower-case, normalised text. Longer spellings come first.
export const KM_WORDS =
  "[kc]h?ilomet[a-z]*|quilomet[a-z]*|kms?|километр[а-я]*|км|公里|千米|キロメートル|キロ(?!カ)|킬로미터|킬로(?!칼)|กม|كم";
export const MILE_WORDS = "miles?|meilen?|millas?|milhas?|miglia|mijl|mi|мил[ьи]|英里|マイル|마일";
export const METER_WORDS = "met(?:er|re|ro)s?|m|м|米|メートル|미터";

export const HOUR_WORDS = "hours?|horas?|heures?|hrs?|std|jam|h|j|u|t|ч|小时|小時|時間|时|시간|ชั่วโมง|ชม";
export const MINUTE_WORDS = "minut[a-z]*|mins?|mnt|mn|dk|m|мин|м|分钟|分鐘|分|분|นาที|น";
export const SECOND_WORDS = "se[ckg][ou]nd[a-z]*|se[ckg]s?|dtk|sn|s|сек|с|秒|초|วินาที|วิ";
