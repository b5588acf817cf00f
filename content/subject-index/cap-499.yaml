chapter:
  en: Environmental Impact Assessment Ordinance; EIAO; EIA; environmental permit; EPD
  zh: 環境影響評估條例; 環評; 環境許可證; 環保署
provisions:
  s3:
    en: EIA applies to government projects
    zh: 政府工程須環評; 約束政府
  s4:
    en: what is a designated project; does my project need EIA; splitting projects; which works need environmental assessment; split to avoid threshold
    zh: 指定工程項目; 使唔使做環評; 分拆項目規避; 邊啲工程要環評; 環境影響評價範圍; 相連項目
  s5:
    en: project profile; EIA study brief; apply directly for permit DIR; 45 days; public comment; first step of EIA; skip full study; advertise in newspaper
    zh: 工程項目簡介; 環評研究概要; 直接申請環境許可證; 公眾意見; 環評第一步; 可否免做報告; 45日內回覆; 登報
  s6:
    en: submit EIA report; 60 day review; meets study brief; how long EPD checks report; what report must follow
    zh: 提交環評報告; 60日審閱; 符合研究概要; 環評審查要幾耐; 按技術備忘錄編製
  s7:
    en: EIA public inspection; 30 days; newspaper advertisement; public consultation period; send comments
    zh: 環評報告公眾查閱; 30日諮詢; 登報; 環評公示幾多日; 市民提交書面意見
  s8:
    en: approval of EIA report; 30 days; deemed approved; rejection; when is EIA passed; approval with conditions
    zh: 批准環評報告; 30日內決定; 當作批准; 否決; 環評批覆時間; 有條件批准; 要求補充資料
  s9:
    en: no construction without environmental permit; comply with EP conditions; exempted project; material change; start work before EP; operate or decommission
    zh: 無環境許可證不得動工; 遵守許可證條件; 獲豁免項目; 實質改變; 未有環保證可否開工; 未批先建; 營辦或解除運作
  s10:
    en: apply for environmental permit; EP processing time; conditions; who needs EP; after EIA approval; application fee
    zh: 申請環境許可證; 審批時間; 許可證條件; 點攞環保許可; 環評通過後申請; 考慮因素
  s11:
    en: surrender environmental permit
    zh: 交回環境許可證
  s12:
    en: further environmental permit FEP; contractor takes over project; transfer EP; change of operator; 30 days
    zh: 新的環境許可證; 承建商接手項目; 許可證轉名; 換承建商要重新申請; 30日內發出
  s13:
    en: variation of environmental permit VEP; design change; new EIA needed; amend permit conditions; no material change; 30 days
    zh: 更改環境許可證條件; 改設計要否重做環評; 環評變更; 無實質改變; 30日內通知
  s14:
    en: environmental permit suspended or cancelled; misleading application
    zh: 暫時吊銷或取消環境許可證; 資料誤導
  s15:
    en: EIA register; view reports and permits
    zh: 環評登記冊; 查閱報告及許可證
  s16:
    en: EIAO Technical Memorandum; assessment criteria
    zh: 環評技術備忘錄; 評估準則
  s17:
    en: appeal EIA or permit decision; 30 days
    zh: 環評決定上訴; 30日內
  s19:
    en: EIA Appeal Board powers; hearing
    zh: 環評上訴委員會權力; 聆訊
  s22:
    en: EIA enforcement officers; identity
    zh: 環評獲授權人員; 出示證件
  s23:
    en: EPD entry to designated project; samples and search
    zh: 環保署進入工程項目視察; 取樣搜查
  s24:
    en: cessation order; EPD stops project; remedy environmental damage; works halted for permit breach; contractor pays cleanup
    zh: 環保署停工令; 終止工程命令; 補救環境損害; 違反許可證被叫停; 責令修復環境; 追討費用
  s25:
    en: recover environmental remediation cost; interest
    zh: 追討環境補救費用; 利息
  s26:
    en: penalty for breaching environmental permit; no EP; $2 million fine; defences; jail for EP breach; repeat $5 million; emergency action
    zh: 違反環境許可證罰則; 無證施工; 罰款二百萬; 免責辯護; 違反環評坐監; 再犯五百萬; 每日罰款; 緊急情況免責
  s27:
    en: obstructing EIA inspection; false records
    zh: 妨礙環評執法; 虛假記錄
  s28:
    en: disclosing confidential EIA information
    zh: 披露環評機密資料
  s29:
    en: director liability for EIA offence; boss or manager prosecuted; consent or neglect
    zh: 董事環評罪行刑責; 老闆經理會否被告; 同意縱容或疏忽
  s30:
    en: project exempted from EIA in public interest
    zh: 基於公眾利益豁免環評
  s34:
    en: serving EIA notices
    zh: 環評通知送達
  sch1:
    en: meaning of material change; meaning of environmental impact; meaning of site of cultural heritage; meaning of mitigation; meaning of associated person
    zh: 實質改變定義; 環境影響定義; 文化遺產地點定義; 緩解定義; 相聯繫的人定義
  sch2:
    en: list of designated projects; projects needing environmental permit
    zh: 指定工程項目清單; 須申領環境許可證的工程
  sch2_PI_s0:
    en: EIA for new highway; trunk or distributor road; does new road need environmental permit
    zh: 快速公路幹道環評; 起新路使唔使環評; 主要及地區幹路
  sch2_PI_s0-1:
    en: EIA for railway and stations
    zh: 鐵路及車站環評
  sch2_PI_s0-2:
    en: EIA for tramway
    zh: 電車軌道環評
  sch2_PI_s0-3:
    en: EIA for railway depot
    zh: 鐵路車廠環評
  sch2_PI_s0-4:
    en: EIA for tram depot near homes
    zh: 電車廠環評
  sch2_PI_s0-5:
    en: EIA for bus or transport depot
    zh: 巴士廠運輸車廠環評
  sch2_PI_s0-6:
    en: EIA for tunnel over 800 m; road or rail tunnel length threshold
    zh: 隧道長度環評門檻; 行車鐵路隧道超過800米
  sch2_PI_s0-7:
    en: EIA for sea bridge over 100 m
    zh: 跨海橋樑環評
  sch2_PI_s0-8:
    en: EIA for decked over road; underpass
    zh: 全封閉行車道環評
  sch2_PI_s0-9:
    en: EIA for airport runway
    zh: 機場跑道環評
  sch2_PI_s0-10:
    en: EIA for helipad
    zh: 直升機坪環評
  sch2_PI_s0-11:
    en: EIA for container terminal
    zh: 貨櫃碼頭環評
  sch2_PI_s0-12:
    en: EIA for public cargo working area
    zh: 公眾貨物裝卸區環評
  sch2_PI_s0-13:
    en: EIA for container yard
    zh: 貨櫃場環評
  sch2_PI_s0-14:
    en: EIA for shipyard
    zh: 船廠環評
  sch2_PI_s0-17:
    en: EIA for reclamation over 5 hectares; how large a sea fill needs permit
    zh: 填海五公頃環評門檻; 填海幾大要環境許可證
  sch2_PI_s0-18:
    en: EIA for small reclamation near sensitive area
    zh: 近敏感地區填海一公頃環評
  sch2_PI_s0-19:
    en: EIA for reclamation narrowing channel
    zh: 填海收窄水道環評
  sch2_PI_s0-20:
    en: EIA for breakwater
    zh: 防波堤環評
  sch2_PI_s0-21:
    en: EIA for typhoon shelter
    zh: 避風塘環評
  sch2_PI_s0-23:
    en: EIA for large borrow area
    zh: 大型採泥區環評
  sch2_PI_s0-24:
    en: EIA for borrow area near sensitive uses
    zh: 近敏感地區採泥區環評
  sch2_PI_s0-27:
    en: EIA for public dumping area
    zh: 公眾傾卸區環評
  sch2_PI_s0-28:
    en: EIA for dredging; volume threshold; seabed excavation over 500,000 cubic metres
    zh: 挖泥疏浚環評門檻; 挖海泥超過50萬立方米; 近海岸公園泳灘
  sch2_PI_s0-29:
    en: EIA for power station
    zh: 發電廠環評
  sch2_PI_s0-30:
    en: EIA for town gas plant
    zh: 煤氣廠環評
  sch2_PI_s0-31:
    en: EIA for wind farm
    zh: 風力發電場環評
  sch2_PI_s0-33:
    en: EIA for water treatment works
    zh: 濾水廠環評
  sch2_PI_s0-35:
    en: EIA for large sewage treatment works
    zh: 大型污水處理廠環評
  sch2_PI_s0-36:
    en: EIA for sewage plant near homes
    zh: 近民居污水處理廠環評
  sch2_PI_s0-38:
    en: EIA for reclaimed water plant
    zh: 再造水設施環評
  sch2_PI_s0-39:
    en: EIA for submarine sewer
    zh: 海底污水管環評
  sch2_PI_s0-41:
    en: EIA for landfill
    zh: 堆填區環評
  sch2_PI_s0-43:
    en: EIA for incinerator
    zh: 焚化爐環評
  sch2_PI_s0-44:
    en: EIA for waste disposal facility
    zh: 廢物處置設施環評
  sch2_PI_s0-45:
    en: EIA for construction waste treatment plant
    zh: 建築廢物處理設施環評
  sch2_PI_s0-46:
    en: EIA for fuel ash disposal
    zh: 煤灰處置設施環評
  sch2_PI_s0-47:
    en: EIA for 400 kV substation and line
    zh: 變電站輸電線環評
  sch2_PI_s0-48:
    en: EIA for submarine gas or oil pipeline
    zh: 海底輸氣輸油管環評
  sch2_PI_s0-49:
    en: EIA for river training; drainage channel
    zh: 河道治理排水道環評
  sch2_PI_s0-50:
    en: EIA for flood storage pond
    zh: 蓄洪池環評
  sch2_PI_s0-51:
    en: EIA for oil or gas extraction
    zh: 石油天然氣開採環評
  sch2_PI_s0-52:
    en: EIA for mining
    zh: 採礦環評
  sch2_PI_s0-53:
    en: EIA for quarry
    zh: 石礦場環評
  sch2_PI_s0-54:
    en: EIA for coal works
    zh: 煤炭工業環評
  sch2_PI_s0-56:
    en: EIA for brewery
    zh: 啤酒廠環評
  sch2_PI_s0-57:
    en: EIA for tannery
    zh: 皮革廠環評
  sch2_PI_s0-58:
    en: EIA for metal works
    zh: 冶金廠環評
  sch2_PI_s0-59:
    en: EIA for concrete batching plant; cement silo capacity; ready-mix plant over 10,000 tonnes
    zh: 混凝土配料廠環評; 石屎廠水泥廠; 攪拌站; 筒倉超過一萬噸
  sch2_PI_s0-60:
    en: EIA for chemical plant
    zh: 化工廠環評
  sch2_PI_s0-61:
    en: EIA for refinery
    zh: 煉油廠環評
  sch2_PI_s0-62:
    en: EIA for petrochemical plant
    zh: 石油化工廠環評
  sch2_PI_s0-63:
    en: EIA for cigarette factory
    zh: 煙草廠環評
  sch2_PI_s0-64:
    en: EIA for explosives magazine
    zh: 炸藥倉環評
  sch2_PI_s0-65:
    en: EIA for sand depot
    zh: 沙倉環評
  sch2_PI_s0-66:
    en: EIA for bulk chemical store
    zh: 散裝化學品貯存環評
  sch2_PI_s0-67:
    en: EIA for dangerous goods warehouse
    zh: 危險品倉環評
  sch2_PI_s0-68:
    en: EIA for LPG terminal
    zh: 石油氣庫環評
  sch2_PI_s0-69:
    en: EIA for LNG or hydrogen storage
    zh: 液化天然氣氫氣設施環評
  sch2_PI_s0-70:
    en: EIA for coal or ore storage
    zh: 煤及礦石貯存環評
  sch2_PI_s0-71:
    en: EIA for oil depot
    zh: 油庫環評
  sch2_PI_s0-72:
    en: EIA for fish farm
    zh: 魚類養殖區環評
  sch2_PI_s0-73:
    en: EIA for slaughterhouse
    zh: 屠房環評
  sch2_PI_s0-74:
    en: EIA for animal quarantine station
    zh: 動物檢疫站環評
  sch2_PI_s0-75:
    en: EIA for fish or livestock wholesale market
    zh: 魚類牲口批發市場環評
  sch2_PI_s0-77:
    en: EIA for golf course
    zh: 高爾夫球場環評
  sch2_PI_s0-78:
    en: EIA for marina
    zh: 遊艇會環評
  sch2_PI_s0-79:
    en: EIA for racecourse
    zh: 馬場環評
  sch2_PI_s0-80:
    en: EIA for motor racing circuit
    zh: 賽車場環評
  sch2_PI_s0-82:
    en: EIA for open air concert venue
    zh: 露天音樂會場地環評
  sch2_PI_s0-83:
    en: EIA for outdoor stadium
    zh: 戶外體育場環評
  sch2_PI_s0-84:
    en: EIA for theme park
    zh: 主題公園環評
  sch2_PI_s0-85:
    en: EIA for housing in Deep Bay buffer zone
    zh: 后海灣緩衝區住宅環評
  sch2_PI_s0-87:
    en: EIA for works in country park; conservation area; SSSI; heritage site; minor maintenance exception
    zh: 郊野公園內工程環評; 自然保育區; 具特殊科學價值地點; 文化遺產地點; 小型維修例外
  sch2_PI_s0-88:
    en: EIA for rock cavern
    zh: 岩洞發展環評
  sch2_PII_s1:
    en: decommissioning airport
    zh: 機場解除運作環評
  sch2_PII_s2:
    en: decommissioning refinery
    zh: 煉油廠解除運作
  sch2_PII_s3:
    en: decommissioning incinerator
    zh: 焚化爐清拆解除運作
  sch2_PII_s4:
    en: decommissioning power station
    zh: 發電廠清拆解除運作
  sch2_PII_s5:
    en: decommissioning gas plant
    zh: 煤氣廠解除運作
  sch2_PII_s7:
    en: decommissioning radioactive waste store
    zh: 放射性廢物設施解除運作
  sch2_PII_s8:
    en: decommissioning ash lagoon
    zh: 煤灰設施解除運作
  sch2_PII_s9:
    en: decommissioning metal works
    zh: 冶金廠解除運作
  sch2_PII_s10:
    en: decommissioning petrochemical plant
    zh: 石油化工廠解除運作
  sch2_PII_s11:
    en: decommissioning explosives depot
    zh: 炸藥倉解除運作
  sch2_PII_s12:
    en: decommissioning chemical store
    zh: 化學品貯存設施解除運作
  sch2_PII_s13:
    en: decommissioning LPG store
    zh: 石油氣庫解除運作
  sch2_PII_s14:
    en: decommissioning LNG or hydrogen store
    zh: 天然氣氫氣庫解除運作
  sch2_PII_s15:
    en: decommissioning coal store
    zh: 煤及礦石倉解除運作
  sch2_PII_s16:
    en: decommissioning oil depot
    zh: 油庫清拆解除運作
  sch2_PII_s17:
    en: decommissioning shipyard
    zh: 船廠清拆解除運作
  sch3:
    en: major projects needing EIA report
    zh: 須交環評報告的主要工程項目
  sch3_s1:
    en: EIA for new town; urban development over 50 hectares
    zh: 新發展區環評; 市區發展重建超過50公頃
  sch4:
    en: what environmental permit conditions may cover
    zh: 環境許可證可訂條件
  sch4_s1:
    en: permit condition on layout and alignment
    zh: 許可證條件設計走線
  sch4_s2:
    en: permit condition on project scale
    zh: 許可證條件項目規模
  sch4_s3:
    en: permit condition on method and phasing
    zh: 許可證條件施工方法分期
  sch4_s4:
    en: permit discharge and emission limits
    zh: 許可證排放限額
  sch4_s5:
    en: permit limits on impact level
    zh: 許可證環境影響上限
  sch4_s6:
    en: permit mitigation measures; noise barriers; pollution control
    zh: 許可證緩解措施; 隔音屏障; 污染控制
  sch4_s7:
    en: off-site mitigation
    zh: 工地以外緩解措施
  sch4_s8:
    en: ecological compensation; replanting
    zh: 生態補償; 補種移植
  sch4_s9:
    en: landscape mitigation
    zh: 園景美化緩解措施
  sch4_s10:
    en: environmental monitoring and audit; EM&A; event action plan
    zh: 環境監察及審核; 監測頻率; 行動計劃
  sch4_s11:
    en: permit condition on equipment and procedures
    zh: 許可證條件設備程序
  sch4_s12:
    en: environmental staff qualifications
    zh: 環保人員培訓資格
  sch4_s13:
    en: environmental management plan; manuals
    zh: 環境管理計劃; 程序手冊
  sch4_s14:
    en: further environmental studies under permit
    zh: 施工期間環境研究
  sch4_s15:
    en: publish monitoring reports
    zh: 公開監察報告
  sch4_s16:
    en: accredited laboratory for monitoring
    zh: 認可實驗室監測
  sch4_s17:
    en: independent environmental checker IEC; certify mitigation
    zh: 獨立環境查核人; 核證緩解措施
  sch5_s2:
    en: old or new air quality objectives for permit variation
    zh: 更改許可證適用新舊空氣質素指標
