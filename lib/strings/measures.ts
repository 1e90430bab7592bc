export const measures = {
  "short.m": "{count} m",
  "short.km": "{count} km",
  "short.ft": "{count} ft",
  "short.yd": "{count} yd",
  "short.mi": "{count} mi",

  "spoken.m": "{count} metre|{count} metres",
  "spoken.km": "{count} kilometre|{count} kilometres",
  "spoken.ft": "{count} foot|{count} feet",
  "spoken.yd": "{count} yard|{count} yards",
  "spoken.mi": "{count} mile|{count} miles",

  "span.minutes": "{minutes} min",
  "span.hours": "{hours} h",
  "span.days": "{days} d",

  "size.kb": "{amount} kB",
  "size.mb": "{amount} MB",
  "size.gb": "{amount} GB",

  "time.zone": "{city} time",
} as const;
