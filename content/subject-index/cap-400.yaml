chapter:
  en: Noise Control Ordinance; NCO; construction noise; noise complaint; EPD
  zh: 噪音管制條例; 建築噪音; 噪音投訴; 噪聲; 環保署
provisions:
  s2:
    en: meaning of powered mechanical equipment PME; meaning of percussive piling; meaning of construction work; meaning of annoyance; meaning of domestic premises
    zh: 機動設備定義; 撞擊式打樁定義; 建築工程定義; 煩擾定義; 住用處所定義
  s3:
    en: who is Noise Control Authority
    zh: 噪音管制監督是誰
  s4:
    en: neighbour noise at night; 11 pm to 7 am; noise from flat on holiday
    zh: 夜間鄰居噪音; 晚上11時至早上7時; 假日住宅嘈吵
  s5:
    en: loudspeaker or music nuisance; home air-conditioner noise; barking dog; any time of day
    zh: 擴音器樂器噪音; 住宅冷氣機嘈; 狗吠; 叫賣
  s5A:
    en: traffic noise exempt
    zh: 車輛電車噪音豁免
  s6:
    en: construction working hours; restricted hours 7 pm to 7 am; Sunday and public holiday work; night work needs CNP; percussive piling hours; hammering and formwork in designated area; renovation drilling; fine for no noise permit
    zh: 地盤幾點可以開工; 限制時間晚上七時至早上七時; 星期日公眾假期開工; 開夜要噪音許可證; 打樁時間; 指定範圍敲打釘板; 裝修鑽牆噪音; 無證施工罰款; 夜間施工
  s7:
    en: construction work breaching noise regulations; not in operation
    zh: 違反噪音規例施工; 尚未生效
  s8:
    en: apply for construction noise permit; CNP; 28 days processing; deemed issued; conditions; renewal or cancellation
    zh: 申請建築噪音許可證; 噪音紙; 夜工紙; 28日審批; 當作發出; 許可證條件; 續期取消
  s8A:
    en: noise designated areas; built-up districts
    zh: 噪音指定範圍; 人口稠密地區
  s9:
    en: construction noise Technical Memorandum; acceptable noise level; CNP assessment
    zh: 建築噪音技術備忘錄; 可接受噪音聲級; 分貝標準
  s10:
    en: fixed plant noise Technical Memorandum; industrial and commercial limits
    zh: 工商業噪音技術備忘錄; 固定機組噪音標準
  s13:
    en: noise abatement notice; chiller pump or fan noise; factory or shop noise; penalty
    zh: 消減噪音通知書; 冷水機水泵抽氣扇噪音; 工廠商舖噪音; 罰則
  s13A:
    en: burglar alarm must stop in 15 minutes
    zh: 防盜警鐘15分鐘內停響
  s13B:
    en: car alarm 5 minutes
    zh: 汽車防盜器5分鐘
  s14:
    en: import or supply noisy equipment; breaker or compressor standard
    zh: 進口供應高噪音產品; 破碎機風機標準
  s15:
    en: product noise within warranty period; supplier offence
    zh: 保證期內產品噪音超標; 供應商罪行
  s16:
    en: EPD requires equipment noise test; at own cost
    zh: 要求交出設備測噪音; 自費測試
  s17:
    en: using non-compliant breaker or air compressor; noisy plant penalty
    zh: 使用不合標準風炮或空氣壓縮機; 超標機械罰款
  s17A:
    en: direction to follow manufacturer instructions; reduce equipment noise
    zh: 指示按製造商說明使用; 減少機械噪音
  s18:
    en: appeal refusal of piling noise permit; conditions or cancellation
    zh: 打樁噪音許可證被拒上訴; 不服條件或取消
  s19:
    en: appeal noise abatement notice; 21 days; notice suspended
    zh: 消減噪音通知書上訴; 21日; 暫緩生效
  s21:
    en: noise Appeal Board powers; costs
    zh: 噪音上訴委員會權力; 訟費
  s24:
    en: noise enforcement officers; identity
    zh: 噪音執法人員; 出示證件
  s25:
    en: EPD enters site to measure noise; warrant for homes
    zh: 環保署入地盤量度噪音; 入住宅須手令
  s26:
    en: obstructing noise inspector; false information
    zh: 妨礙噪音執法; 虛假資料
  s28A:
    en: director personally liable for noise offence; management due diligence
    zh: 董事噪音罪行個人責任; 管理層盡職免責
  s28B:
    en: warning notice before prosecuting director; repeat noise offence within 2 years
    zh: 檢控董事前警告通知; 同一地盤兩年內再犯
  s28C:
    en: noise good management practice code
    zh: 噪音良好管理業務守則
  s31:
    en: time limit for noise prosecution; 6 months
    zh: 噪音檢控期限; 六個月
  s33:
    en: emergency night work defence; saving life or property; transport disruption
    zh: 緊急夜間搶修免責; 防止傷亡或財物損毀; 避免交通中斷
  s34:
    en: certified noise permit as evidence
    zh: 噪音許可證副本作證據
  s35:
    en: noise exemption order
    zh: 噪音豁免令
  s36:
    en: aircraft noise not covered
    zh: 飛機噪音不受管制
  s37:
    en: MTR railway noise
    zh: 港鐵鐵路噪音
  s38:
    en: noise law and government works
    zh: 政府工程噪音; 約束政府
  s39:
    en: serving noise notices
    zh: 噪音通知送達
  sch0:
    en: form of noise warning to director
    zh: 致董事噪音警告通知格式
  sch0_s1:
    en: wording of director noise warning
    zh: 董事噪音警告內容
