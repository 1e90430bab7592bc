export const money = {
  "cost.label": "Cost",
  "cost.currencyLabel": "Currency",
  "cost.hint": "0 if free",
  "cost.free": "Free",
  "cost.negative": "A cost cannot be negative.",
  "cost.notNumber": "Enter the amount in digits, such as 3.50.",
  "cost.ambiguous": "“{text}” could be read two ways. Enter {plain}, or use at most two decimals.",
  "cost.decimals": "Use at most two decimals.",
  "cost.tooLarge": "That amount is too large. The limit is eight digits before the decimals.",
  "cost.currency": "Enter the currency as three letters, such as EUR.",
} as const;
