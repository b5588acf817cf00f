chapter:
  en: Lifting Appliances and Lifting Gear Regulations; LALG; crane safety; tower crane; mobile crane; lifting operations
  zh: 工廠及工業經營(起重機械及起重裝置)規例; 吊運安全; 天秤; 吊機; 塔吊; 吊具
provisions:
  s2:
    en: scope of lifting rules; which cranes and gear are covered; raising lowering or suspension
    zh: 起重規例適用範圍; 哪些吊機吊具; 升降或懸吊
  s3:
    en: meaning of crane owner; hirer or lessee; meaning of lifting appliance; meaning of lifting gear; meaning of competent examiner; meaning of safe working load; meaning of thorough examination
    zh: 擁有人定義; 租機誰負責; 起重機械定義; 起重裝置定義; 合資格檢驗員定義; 安全操作負荷定義; 徹底檢驗定義
  s4:
    en: crane condition and maintenance; sound construction; crane base and support; defective lifting appliance
    zh: 起重機械構造; 吊機保養; 天秤底座支承; 明顯欠妥
  s5:
    en: crane examination every 12 months; load test every 4 years; Form 3; Form 4; Form 5; retest after repair re-erection or collapse; RPE certificate; before use
    zh: 驗吊機; 驗天秤幾耐一次; 每12個月徹底檢驗; 每4年負荷測試; 表格三; 表格四; 表格五; 大修重裝後再驗; 機紙
  s6A:
    en: examiner's crane certificate in 28 days; defect report in 14 days; copy to Commissioner; stop use until repaired
    zh: 檢驗員28天內交證書; 不合格14天內報告; 通知勞工處; 修好前停用吊機
  s7A:
    en: weekly crane inspection; every 7 days; Form 1; competent person
    zh: 吊機每週檢查; 每7天; 表格一; 合資格的人簽署; 天秤週檢
  s7B:
    en: automatic safe load indicator; ASLI; overload alarm; cranes over 1 tonne; load moment indicator
    zh: 安全負荷自動顯示器; 超重警報; 1公噸以上起重機; 力矩限制器
  s7C:
    en: gin wheel support; pulley block hung from beam; chain block anchor; pole strength
    zh: 滑輪組支承; 吊重輪; 橫樑支柱強度; 掛葫蘆
  s7D:
    en: crane stability; overturning; outriggers on soft ground; ballast; rail not an anchor
    zh: 吊機穩定; 翻側; 吊車支腳; 壓重物; 路軌不可作錨
  s7E:
    en: crane anchorage test; Form 2; after erection or relocation; tower crane climbing; 25% overload; loading diagram
    zh: 起重機錨定及壓重測試; 表格二; 架設搬位後; 天秤升高; 超載百分之25; 負荷圖
  s7F:
    en: crane counterweight diagram; removable weights; notice of position and amount
    zh: 起重機配重圖; 可移動壓重; 位置及重量告示
  s7G:
    en: crane in bad weather; typhoon T8; strong wind stop lifting; retest after storm; anchorage check
    zh: 惡劣天氣用吊機; 打風天秤; 八號風球; 大風停吊; 颱風後重新測試
  s7H:
    en: erecting or dismantling tower crane; supervision by competent person; altering crane structure
    zh: 裝拆天秤; 架設拆卸起重機; 合資格的人監督; 塔吊安拆
  s7I:
    en: tandem lift; two cranes one load; appointed lifting supervisor; multi-crane lift
    zh: 雙機抬吊; 兩部吊機同吊; 委任監督; 多部起重機械
  s7J:
    en: securing lifted load; rigging; load slipping; loose bricks in skip; load striking objects
    zh: 吊運物件綁穩; 埋碼; 負荷物滑脫; 散料吊斗; 吊物碰撞
  s8:
    en: crane slewing clearance; 600 mm passageway; tail swing; crush zone barrier
    zh: 吊機旋轉淨空; 600毫米通道; 擺尾夾人; 圍封迴轉範圍
  s9:
    en: crane driver or signaller platform; guardrail 900 mm; toe board; safe access
    zh: 起重機操作員平台; 訊號員平台; 護欄900毫米; 踢腳板
  s10:
    en: crane cab; driver weather protection; clear view; cabin exemptions
    zh: 吊機駕駛室; 操作員遮擋; 視野; 豁免駕駛艙
  s11:
    en: SWL marking on crane; load chart; radius indicator; English and Chinese; identification mark
    zh: 標明安全操作負荷; 吊重表; 半徑指示器; 中英文; 識別編號
  s12:
    en: overloading crane; exceed SWL; overload only for test
    zh: 吊機超載; 超重吊運; 測試時才可超負荷
  s12A:
    en: load left hanging; unattended suspended load; competent person in charge
    zh: 吊物懸空; 無人看管; 機手離開; 合資格的人掌管
  s13:
    en: Scotch derrick; guy derrick; backstays; guy angles
    zh: 蘇格蘭式人字起重機; 牽索式人字吊臂; 後拉桿; 桅杆吊
  s14:
    en: derricking jib interlock; luffing clutch; pawl and drum
    zh: 俯仰吊臂鎖定; 變幅離合器; 棘爪捲筒
  s15:
    en: dragging load with crane; side pull; vertical lifting only; maximum jib radius
    zh: 斜拉斜吊; 用吊機拖貨; 只可垂直吊; 最大吊臂半徑
  s15A:
    en: crane operator licence; who may operate crane; age 18; CIC certificate; trainee operator
    zh: 吊機牌; 天秤機手資格; 年滿18歲; 操作員證書; 學員受監督; 塔吊司機持證
  s15B:
    en: banksman; signaller for lifting; blind lift; signaller age; radio communication
    zh: 吊運訊號員; 打手勢指揮; 機手睇唔到吊物; 盲吊; 對講機; 信號工
  s15C:
    en: steam crane; exhaust steam blocks view; winch
    zh: 蒸汽起重機; 蒸汽遮擋視線; 絞車排氣
  s16:
    en: crane brakes; control lever locks and labels; overhead travelling crane; 6 metres from workers
    zh: 起重機制動器; 控制桿鎖定標示; 天車; 距離工人6米
  s17:
    en: crane rope drum; two dead turns; pulley diameter; rope anchored
    zh: 起重機捲筒; 最少兩圈纜; 滑輪直徑; 鋼絲繩固定
  s18:
    en: sling and shackle examination; every 6 months; Form 6; Form 7; check lifting gear before each use; SWL table; broken wires discard; chain annealing
    zh: 驗吊索塞古; 威也; 鏈條吊帶每6個月檢驗; 表格六; 表格七; 每次使用前檢查; 安全負荷表; 鋼絲繩斷絲報廢
  s18A:
    en: multi-leg sling; sling angle; master link; two-leg chain
    zh: 多腳吊索; 吊索夾角; 主吊環; 雙肢吊鏈
  s18B:
    en: man cage on crane; man basket; lifting people; 900 mm deep; harness and lifeline
    zh: 吊機載人; 吊人籠; 吊籠深900毫米; 安全帶救生繩
  s18C:
    en: keep crane certificates 2 years; display certificate in cab; lifting gear records; produce to officer
    zh: 吊機證書保存2年; 駕駛室展示機紙; 吊具紀錄; 供查閱
  s18D:
    en: approved lifting forms; LALG forms; gazetted format
    zh: 起重認可表格; 法定表格; 憲報公布
  s19:
    en: crane owner penalty; fine for uncertified crane; overload fine; unlicensed operator; $400,000
    zh: 起重機擁有人罰則; 吊機冇驗罰款; 超載罰款; 無牌機手; 40萬
  s20:
    en: worker offence in lifting; wilfully endangering near crane; rigger fine
    zh: 工人吊運違例; 故意危害他人; 埋碼員罰款
  s21:
    en: false crane certificate; examiner penalty; engineer fails to deliver report
    zh: 虛假驗機證書; 檢驗員罰則; 工程師不交報告
  s22:
    en: false weekly crane form; competent person penalty; not delivering certificate
    zh: 虛假每週檢查表; 合資格的人罰則; 亂簽表格一
  sch1:
    en: proof load procedure; how to load test crane and gear; test method
    zh: 驗證負荷程序; 起重機械測試方法; 試重
  sch1_s1:
    en: winch proof load; 25 per cent overload; derrick test
    zh: 絞車驗證負荷; 捲揚機試重; 超載百分之25
  sch1_s2:
    en: crane proof load; 125% test weight; 20 to 50 tonnes; maximum and minimum radius
    zh: 起重機驗證負荷; 吊機試重幾多; 百分之125; 最大最小半徑
  sch1_s3:
    en: sling and shackle proof load; twice SWL; pulley block four times
    zh: 吊索鈎環驗證負荷; 兩倍安全負荷; 滑輪組四倍
  sch1_s4:
    en: examination after load test; check for damage; strip pulley block
    zh: 試重後檢驗; 檢查損壞; 拆開滑輪
  sch1_s5:
    en: wire rope safety factor 5; breaking load; destructive sample test
    zh: 鋼絲纜安全系數; 斷裂負荷百分之20; 威也拉斷測試
