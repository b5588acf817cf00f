chapter:
  en: Confined Spaces Regulation; manhole entry; sewer and drainage work; tank; toxic gas
  zh: 工廠及工業經營(密閉空間)規例; 沙井; 渠務工程; 有限空間; 受限空間; 沼氣
provisions:
  s2:
    en: meaning of confined space; is a manhole or tank a confined space; meaning of certified worker; competent person qualification; one year experience; meaning of specified risk; sewer tunnel caisson shaft; who can be CP; aged 18
    zh: 密閉空間定義; 沙井水缸算唔算; 核准工人定義; 合資格人士資格; 一年經驗; 指明危險定義; 有限空間; 受限空間; 渠道隧道沉箱; 年滿18歲; 邊個可以做評估
  s3:
    en: when confined space rules apply; work in immediate vicinity; who has the duty
    zh: 密閉空間規例適用範圍; 緊鄰工作; 東主承建商責任
  s4:
    en: confined space course; CW and CP certificate; approved training; licence; how to get confined space card; manhole training; who issues certificate
    zh: 密閉空間課程; 密閉空間牌; 核准工人證書; 合資格人士訓練; 點考密閉空間證; 落沙井要咩牌; 有限空間作業培訓
  s5:
    en: confined space risk assessment; appoint competent person; report contents; oxygen and gas; sludge; reassess on change; who assesses manhole before entry; written hazard report; safe duration
    zh: 密閉空間危險評估; 委任合資格人士; 風險評估報告內容; 缺氧毒氣; 淤泥; 情況改變重新評估; 落井前邊個做評估; 有限空間風險辨識; 書面建議; 可逗留時間; 火警爆炸湧水
  s6:
    en: permit to work; entry certificate; safe period of stay; follow recommendations; keep for one year; who issues entry permit; paperwork before entering tank; how long to keep report
    zh: 工作許可證; 進入證明書; 安全逗留時間; 遵從評估建議; 保存一年; 東主或承建商簽發; 落沙井要咩文件; 有限空間作業票; 報告留幾耐
  s7:
    en: precautions before entry; gas test; forced ventilation; lock out; blank off pipes; purging; hydrogen sulphide; check oxygen before entering manhole; air blower; isolate machinery; stop water inflow
    zh: 落沙井前安全措施; 氣體測試; 強制通風; 上鎖斷電; 封喉; 硫化氫; 入水缸前驗氣; 測氧; 吹風機; 先通風再檢測; 防止湧水及毒氣進入
  s8:
    en: standby person outside; top man; only certified workers enter; display permit at entrance; communication; watchman at manhole; can one work alone; attendant
    zh: 井口看守人; 外面留人聯絡; 只限核准工人進入; 入口展示證明書; 監護人; 可唔可以一個人落井; 沙井口要人睇水; 有限空間監護; 持續通風
  s9:
    en: breathing apparatus; underground pipework; harness and lifeline; when BA is required; air supply set in sewer; drainage pipe entry; rope held outside
    zh: 認可呼吸器具; 地底喉管工作; 安全吊帶救生繩; 幾時要戴氧氣樽; 落渠要戴咩; 空氣呼吸器; 下水道作業; 外面有人拉繩
  s10:
    en: confined space rescue plan; emergency equipment; resuscitator; audio visual alarm; rescuers; worker collapses in manhole; standby rescue kit; spare oxygen
    zh: 密閉空間緊急程序; 拯救設備; 復甦器; 聲光警報; 救援人手; 工人井底暈倒; 有限空間應急預案; 後備氧氣; 救生繩吊帶
  s11:
    en: confined space briefing; training and instructions; provide equipment; helpers outside; toolbox talk before entry; employer instruction; standby person training
    zh: 密閉空間指導訓練; 提供資料; 安全設備; 外面協助工人; 落井前講解; 安全交底; 承建商提供裝備
  s12:
    en: approved type of breathing apparatus; gazetted list; SCBA approval
    zh: 呼吸器具認可; 憲報型號; 處長批准
  s13:
    en: certified worker duties; follow procedures; use equipment; report defects; what must entrant do; attend training; faulty gear
    zh: 核准工人責任; 遵守程序; 使用安全設備; 報告故障; 落井工人要做乜; 參加訓練; 器材損壞即報
  s14:
    en: confined space penalty; fine for no risk assessment; false report; uncertified worker; imprisonment; manhole offence; $400,000; no standby person or gas test
    zh: 密閉空間罰則; 冇做評估罰款; 虛假報告; 無牌落井; 監禁; 沙井違例罰幾多; 40萬; 冇驗氣冇人看守; 有限空間處罰
