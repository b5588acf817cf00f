chapter:
  en: Confined Spaces Regulation; manhole entry; sewer and drainage work; tank; toxic gas
  zh: 工廠及工業經營(密閉空間)規例; 沙井; 渠務工程; 有限空間; 受限空間; 沼氣
provisions:
  s2:
    en: meaning of confined space; is a manhole or tank a confined space; meaning of certified worker; competent person qualification; one year experience; meaning of specified risk
    zh: 密閉空間定義; 沙井水缸算唔算; 核准工人定義; 合資格人士資格; 一年經驗; 指明危險定義
  s3:
    en: when confined space rules apply; work in immediate vicinity; who has the duty
    zh: 密閉空間規例適用範圍; 緊鄰工作; 東主承建商責任
  s4:
    en: confined space course; CW and CP certificate; approved training; licence
    zh: 密閉空間課程; 密閉空間牌; 核准工人證書; 合資格人士訓練
  s5:
    en: confined space risk assessment; appoint competent person; report contents; oxygen and gas; sludge; reassess on change
    zh: 密閉空間危險評估; 委任合資格人士; 風險評估報告內容; 缺氧毒氣; 淤泥; 情況改變重新評估
  s6:
    en: permit to work; entry certificate; safe period of stay; follow recommendations; keep for one year
    zh: 工作許可證; 進入證明書; 安全逗留時間; 遵從評估建議; 保存一年
  s7:
    en: precautions before entry; gas test; forced ventilation; lock out; blank off pipes; purging; hydrogen sulphide
    zh: 落沙井前安全措施; 氣體測試; 強制通風; 上鎖斷電; 封喉; 硫化氫
  s8:
    en: standby person outside; top man; only certified workers enter; display permit at entrance; communication
    zh: 井口看守人; 外面留人聯絡; 只限核准工人進入; 入口展示證明書; 監護人
  s9:
    en: breathing apparatus; underground pipework; harness and lifeline; when BA is required
    zh: 認可呼吸器具; 地底喉管工作; 安全吊帶救生繩; 幾時要戴氧氣樽
  s10:
    en: confined space rescue plan; emergency equipment; resuscitator; audio visual alarm; rescuers
    zh: 密閉空間緊急程序; 拯救設備; 復甦器; 聲光警報; 救援人手
  s11:
    en: confined space briefing; training and instructions; provide equipment; helpers outside
    zh: 密閉空間指導訓練; 提供資料; 安全設備; 外面協助工人
  s12:
    en: approved type of breathing apparatus; gazetted list; SCBA approval
    zh: 呼吸器具認可; 憲報型號; 處長批准
  s13:
    en: certified worker duties; follow procedures; use equipment; report defects
    zh: 核准工人責任; 遵守程序; 使用安全設備; 報告故障
  s14:
    en: confined space penalty; fine for no risk assessment; false report; uncertified worker; imprisonment
    zh: 密閉空間罰則; 冇做評估罰款; 虛假報告; 無牌落井; 監禁
