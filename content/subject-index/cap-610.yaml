chapter:
  en: Buildings Energy Efficiency Ordinance; BEEO; Building Energy Code BEC; energy audit; EMSD
  zh: 建築物能源效益條例; 屋宇裝備能源守則; 能源審核; 機電工程署; 建築節能
provisions:
  s2:
    en: meaning of building services installation; meaning of central building services installation; meaning of responsible person; meaning of prescribed building; meaning of developer
    zh: 屋宇裝備裝置定義; 中央屋宇裝備裝置定義; 負責人定義; 訂明建築物定義; 發展者定義
  s3:
    en: energy law applies to government buildings
    zh: 能源效益條例適用於政府
  s4:
    en: buildings exempt from energy code; 100A main switch; village house; monument; to be demolished; small building not covered; three storeys; demolition within 12 months
    zh: 不受能源條例規管的樓宇; 總掣100安培; 村屋; 古蹟; 即將拆卸; 細樓使唔使跟能源守則; 三層小型屋; 節能規定豁免
  s5:
    en: when energy thresholds are measured
    zh: 能源門檻計算時間
  s6:
    en: joint owners energy compliance
    zh: 共同業主一人遵行即可
  s7:
    en: which new buildings need energy declarations
    zh: 邊啲新樓要交能源聲明
  s8:
    en: stage one declaration; 2 months after superstructure consent; developer fine; design stage energy submission; when to file with EMSD; $500,000
    zh: 首階段聲明; 上蓋施工同意後兩個月; 發展商罰款; 設計階段節能申報; 幾時交機電署; 評核人核證
  s9:
    en: stage two declaration; 4 months after OP; REA certification; energy submission after completion; inspection within 30 days
    zh: 次階段聲明; 入伙紙後四個月; 註冊能源效益評核人核證; 竣工節能申報; 評核人30日內親自檢查
  s10:
    en: Certificate of Compliance Registration COCR; valid 10 years; issue time; energy certificate for new building; issued within 3 months
    zh: 遵行規定登記證明書; 有效十年; 發證時間; 新樓節能證書; 三個月內發出; 拒發理由
  s11:
    en: search COCR register
    zh: 查閱登記證明書紀錄冊
  s12:
    en: owner must maintain energy standard; keep COCR valid; tenant duty; replace equipment with less efficient; ongoing upkeep
    zh: 業主須維持能源效益標準; 保持證明書有效; 租戶責任; 換設備不得低於原標準; 中央屋宇裝備保養
  s13:
    en: renew COCR; assessor inspection; energy certificate expiring; ten year renewal
    zh: 登記證明書續期; 評核人檢查; 節能證書到期; 十年續一次
  s14:
    en: duplicate COCR; lost certificate
    zh: 補領登記證明書複本
  s15:
    en: energy code exemption for new building; heritage or technical reason; cannot meet energy standard; written waiver
    zh: 新樓申請豁免能源標準; 保育或技術理由; 做唔到節能要求; 書面申請豁免
  s16:
    en: buildings subject to retrofit rules
    zh: 裝修能源規定適用樓宇
  s17:
    en: Form of Compliance FOC; within 2 months of major retrofit; fit-out; who must obtain; office renovation energy form; tenant or landlord; after replacing chiller or lighting
    zh: 遵行規定表格; 主要裝修工程後兩個月; 邊個要攞表格; 寫字樓裝修要唔要報機電署; 換冷氣換燈之後; 租客定業主; 可申請延期
  s18:
    en: who issues Form of Compliance; REA personal inspection; copy to EMSD; who signs retrofit energy form; keep up standard
    zh: 邊個簽發遵行規定表格; 評核人親自檢查; 副本交機電署; 節能改造簽證; 簽發前30日內; 須維持標準
  s19:
    en: duplicate Form of Compliance
    zh: 補領遵行規定表格複本
  s20:
    en: energy exemption for retrofitting works
    zh: 裝修工程申請豁免能源標準
  s21:
    en: which buildings energy audit applies to
    zh: 能源審核適用範圍
  s22:
    en: how often energy audit; first audit deadline; who carries out audit; report to EMSD; fine; every 10 years; commercial building energy check
    zh: 能源審核幾耐做一次; 首次審核期限; 由評核人進行; 交報告; 罰款; 商廈能源審計; 每十年; 業主責任
  s23:
    en: display Energy Audit Form at main entrance; post audit result in lobby; level 5 fine
    zh: 正門展示能源審核表格; 審核表貼喺邊; 大堂張貼; 唔貼罰款
  s24:
    en: duplicate Energy Audit Form
    zh: 補領能源審核表格複本
  s25:
    en: exemption from energy audit; skip audit; heritage or technical reason
    zh: 申請豁免能源審核; 唔做能源審計得唔得; 保育技術或運作理由
  s26:
    en: EMSD energy improvement notice; penalty for non-compliance; EMSD orders rectification; daily fine
    zh: 能源敦促改善通知書; 不遵從罰款; 機電署限期整改; 每日罰款
  s29:
    en: EMSD entry to inspect installations; 14 days notice; produce documents
    zh: 機電署入內檢查裝置; 14日通知; 交出文件
  s30:
    en: become registered energy assessor; REA registration
    zh: 申請做註冊能源效益評核人; 註冊資格
  s31:
    en: find an REA; public register
    zh: 查評核人名冊
  s32:
    en: appealable energy decisions; appeal against EMSD
    zh: 能源決定上訴; 不服機電署
  s33:
    en: energy appeal deadline; 14 days; how to challenge EMSD; notice with witnesses
    zh: 能源上訴期限; 14日內交通知; 點樣上訴機電署決定; 指明表格
  s37:
    en: energy appeal hearing; representation
    zh: 能源上訴聆訊; 律師代表
  s38:
    en: appeal board inspects installation
    zh: 上訴委員會檢查裝置
  s39:
    en: energy appeal outcome; costs
    zh: 能源上訴裁定; 訟費
  s40:
    en: issue of Building Energy Code; Energy Audit Code
    zh: 發出建築物能源效益守則; 能源審核守則
  s41:
    en: legal status of energy code; evidence
    zh: 能源守則法律地位; 呈堂
  s44:
    en: extend energy deadline after expiry
    zh: 期限屆滿後仍可延期
  s47:
    en: serving energy notices
    zh: 能源通知送達方式
  s48:
    en: forged energy certificate; false information to assessor; fake compliance form; level 6 and 6 months
    zh: 偽造能源證明; 向評核人提供虛假資料; 節能文件造假; 罰款監六個月
  s49:
    en: REA false certification; posing as assessor
    zh: 評核人虛假核證; 冒認評核人
  s50:
    en: due diligence defence for energy offences
    zh: 能源罪行盡職免責辯護
  sch1:
    en: building types needing COCR and FOC; prescribed buildings
    zh: 須符合能源守則的樓宇類別; 訂明建築物
  sch1_s2:
    en: energy code for commercial podium of composite building
    zh: 綜合用途樓宇非住宅部分能源守則
  sch1_s4:
    en: energy code for residential common areas
    zh: 住宅公用地方能源守則
  sch1_s5:
    en: energy code for common areas of composite building
    zh: 綜合用途樓宇住宅或工業公用地方
  sch1_s6:
    en: energy code for industrial building common areas
    zh: 工廈公用地方能源守則
  sch1_s7:
    en: energy code for schools
    zh: 學校教育樓宇能源守則
  sch1_s8:
    en: energy code for community halls
    zh: 社區會堂能源守則
  sch1_s9:
    en: energy code for markets and libraries
    zh: 街市圖書館市政大樓能源守則
  sch1_s10:
    en: energy code for hospitals and clinics
    zh: 醫院診所能源守則
  sch1_s11:
    en: energy code for government offices
    zh: 政府大樓能源守則
  sch1_s12:
    en: energy code for airport terminal
    zh: 機場客運大樓能源守則
  sch2:
    en: installations excluded from energy code
    zh: 不受能源守則規管的裝置
  sch2_1:
    en: fire fighting installation energy exclusion
    zh: 滅火裝置免能源規定
  sch2_2:
    en: medical installation energy exclusion
    zh: 手術醫療裝置免能源規定
  sch2_3:
    en: temporary site installation energy exclusion
    zh: 地盤施工用裝置免能源規定
  sch2_4:
    en: manufacturing installation energy exclusion
    zh: 工業生產裝置免能源規定
  sch2_5:
    en: research installation energy exclusion
    zh: 院校研究裝置免能源規定
  sch2_6:
    en: display decorative or stage lighting energy exclusion
    zh: 陳列裝飾舞台照明免能源規定
  sch2_7:
    en: air traffic installation energy exclusion
    zh: 航空交通裝置免能源規定
  sch2_8:
    en: railway control installation energy exclusion
    zh: 鐵路控制裝置免能源規定
  sch3:
    en: what are major retrofitting works
    zh: 主要裝修工程定義
  sch3_1:
    en: 500 square metre retrofit threshold; lighting or air-con replacement within 12 months; how big a fit-out triggers energy code; floor area trigger
    zh: 裝修面積500平方米; 12個月內換燈換冷氣; 裝修幾大先要跟能源守則; 同一系列工程
  sch3_2:
    en: chiller replacement 350 kW; 400A circuit; lift drive modernization; replace central plant; escalator motor upgrade
    zh: 更換冷水機350千瓦; 400安培電路; 更換升降機驅動; 換中央空調主機; 電梯改造算唔算主要裝修
  sch3_1-1:
    en: clubhouse or car park as separate common area
    zh: 會所停車場當獨立公用地方
  sch3_2-1:
    en: adding up retrofit floor areas; phased works
    zh: 裝修面積合併計算; 分期工程
  sch3_3:
    en: same series of works factors
    zh: 同一系列工程考慮因素
  sch4:
    en: building types needing energy audit
    zh: 須做能源審核的樓宇
  sch4_2:
    en: energy audit for shopping podium
    zh: 綜合用途樓宇商業部分能源審核
  sch5:
    en: first energy audit timetable for existing buildings
    zh: 現有樓宇首次能源審核時間表
