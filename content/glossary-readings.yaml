# Trade readings that the converters get wrong. Jyutping keys are Traditional; Pinyin keys are Simplified.
jyutping:
  則師: zik1 si1
pinyin:
  混凝土: hùn níng tǔ
