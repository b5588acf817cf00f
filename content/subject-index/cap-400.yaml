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
    en: neighbour noise at night; 11 pm to 7 am; noise from flat on holiday; party noise after midnight; quiet hours; landlord allows noise; complain about upstairs
    zh: 夜間鄰居噪音; 晚上11時至早上7時; 假日住宅嘈吵; 樓上半夜好嘈; 幾點後唔可以嘈; 擾民投訴; 業主租客容許噪音罰款
  s5:
    en: loudspeaker or music nuisance; home air-conditioner noise; barking dog; any time of day; TV or piano too loud; shop touting; pets; daytime disturbance
    zh: 擴音器樂器噪音; 住宅冷氣機嘈; 狗吠; 叫賣; 日頭嘈都犯法; 電視音響太大聲; 寵物擾民; 店舖大聲公
  s5A:
    en: traffic noise exempt
    zh: 車輛電車噪音豁免
  s6:
    en: construction working hours; restricted hours 7 pm to 7 am; Sunday and public holiday work; night work needs CNP; percussive piling hours; hammering and formwork in designated area; renovation drilling; fine for no noise permit; can we run machines on Saturday evening; how early can site start; overtime concreting; generator at night
    zh: 地盤幾點可以開工; 限制時間晚上七時至早上七時; 星期日公眾假期開工; 開夜要噪音許可證; 打樁時間; 指定範圍敲打釘板; 裝修鑽牆噪音; 無證施工罰款; 夜間施工; 禮拜日可唔可以開機; 夜晚落石屎; 紅日裝修; 機動設備; 夜間及假日禁止撞擊式打樁
  s7:
    en: construction work breaching noise regulations; not in operation
    zh: 違反噪音規例施工; 尚未生效
  s8:
    en: apply for construction noise permit; CNP; 28 days processing; deemed issued; conditions; renewal or cancellation; how to get night work permit; how far ahead to apply; EPD refuses permit; Sunday work application
    zh: 申請建築噪音許可證; 噪音紙; 夜工紙; 28日審批; 當作發出; 許可證條件; 續期取消; 夜間施工許可辦理; 幾早入紙; 假日開工申請; 環保署唔批; 申請費
  s8A:
    en: noise designated areas; built-up districts; where is manual night work controlled; gazetted residential zones
    zh: 噪音指定範圍; 人口稠密地區; 邊啲地區管得嚴; 憲報劃定管制區
  s9:
    en: construction noise Technical Memorandum; acceptable noise level; CNP assessment; decibel limit for site; how noise is measured; piling hammer types
    zh: 建築噪音技術備忘錄; 可接受噪音聲級; 分貝標準; 地盤最多幾多分貝; 施工噪聲限值; 量度及評估方法
  s10:
    en: fixed plant noise Technical Memorandum; industrial and commercial limits
    zh: 工商業噪音技術備忘錄; 固定機組噪音標準
  s13:
    en: noise abatement notice; chiller pump or fan noise; factory or shop noise; penalty; complaint about rooftop plant; restaurant exhaust too loud; deadline to reduce noise
    zh: 消減噪音通知書; 冷水機水泵抽氣扇噪音; 工廠商舖噪音; 罰則; 機房太嘈被投訴; 冷卻塔噪聲; 限期整改; 業主或負責人收通知
  s13A:
    en: burglar alarm must stop in 15 minutes
    zh: 防盜警鐘15分鐘內停響
  s13B:
    en: car alarm 5 minutes
    zh: 汽車防盜器5分鐘
  s14:
    en: import or supply noisy equipment; breaker or compressor standard; selling or hiring out loud plant; false noise label
    zh: 進口供應高噪音產品; 破碎機風機標準; 售賣超標機械; 噪音標籤不實
  s15:
    en: product noise within warranty period; supplier offence
    zh: 保證期內產品噪音超標; 供應商罪行
  s16:
    en: EPD requires equipment noise test; at own cost
    zh: 要求交出設備測噪音; 自費測試
  s17:
    en: using non-compliant breaker or air compressor; noisy plant penalty; jackhammer too loud; owner lets plant be used; failed noise test
    zh: 使用不合標準風炮或空氣壓縮機; 超標機械罰款; 風鎬噪聲超標; 機主容許使用; 測試不合格
  s17A:
    en: direction to follow manufacturer instructions; reduce equipment noise
    zh: 指示按製造商說明使用; 減少機械噪音
  s18:
    en: appeal refusal of piling noise permit; conditions or cancellation; challenge CNP decision; only daytime percussive piling can be appealed
    zh: 打樁噪音許可證被拒上訴; 不服條件或取消; 唔批打樁紙點算; 只限日間撞擊式打樁; 上訴理由
  s19:
    en: appeal noise abatement notice; 21 days; notice suspended; dispute noise notice; unreasonable requirement; economic hardship
    zh: 消減噪音通知書上訴; 21日; 暫緩生效; 唔服噪音通知; 要求不合理; 經濟困難; 送錯人
  s21:
    en: noise Appeal Board powers; costs
    zh: 噪音上訴委員會權力; 訟費
  s24:
    en: noise enforcement officers; identity
    zh: 噪音執法人員; 出示證件
  s25:
    en: EPD enters site to measure noise; warrant for homes; inspector visits without warrant; sound level check
    zh: 環保署入地盤量度噪音; 入住宅須手令; 環保署突擊巡查; 毋須手令入工地; 檢測噪聲
  s26:
    en: obstructing noise inspector; false information
    zh: 妨礙噪音執法; 虛假資料
  s28A:
    en: director personally liable for noise offence; management due diligence; can the boss be prosecuted; company manager liability; proper management system
    zh: 董事噪音罪行個人責任; 管理層盡職免責; 老闆會唔會被告; 公司負責人刑責; 建立管理制度
  s28B:
    en: warning notice before prosecuting director; repeat noise offence within 2 years; letter to company boss; second offence at same site
    zh: 檢控董事前警告通知; 同一地盤兩年內再犯; 老闆收警告信; 先警告後檢控
  s28C:
    en: noise good management practice code
    zh: 噪音良好管理業務守則
  s31:
    en: time limit for noise prosecution; 6 months; how long after can EPD summons; 1 year from offence
    zh: 噪音檢控期限; 六個月; 幾耐之後唔可以告; 追訴時效一年
  s33:
    en: emergency night work defence; saving life or property; transport disruption; urgent repair without CNP; unforeseen danger; excuse for after-hours work
    zh: 緊急夜間搶修免責; 防止傷亡或財物損毀; 避免交通中斷; 搶險冇噪音紙得唔得; 不可預見情況; 其他條例授權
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
