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
    en: crane condition and maintenance; sound construction; crane base and support; defective lifting appliance; patent defect; poorly maintained hoisting equipment; foundation strength
    zh: 起重機械構造; 吊機保養; 天秤底座支承; 明顯欠妥; 吊機殘舊損壞; 塔吊基礎; 錨固穩妥; 起重設備維護
  s5:
    en: crane examination every 12 months; load test every 4 years; Form 3; Form 4; Form 5; retest after repair re-erection or collapse; RPE certificate; before use; annual crane certificate; mobile or tower crane; chain block and winch; certificate expired
    zh: 驗吊機; 驗天秤幾耐一次; 每12個月徹底檢驗; 每4年負荷測試; 表格三; 表格四; 表格五; 大修重裝後再驗; 機紙; 塔吊年檢; 吊雞車驗機; 絞車葫蘆; 證書有效期; 翻側倒塌後重驗
  s6A:
    en: examiner's crane certificate in 28 days; defect report in 14 days; copy to Commissioner; stop use until repaired; crane failed examination; when must engineer issue certificate; unsafe crane notice
    zh: 檢驗員28天內交證書; 不合格14天內報告; 通知勞工處; 修好前停用吊機; 驗機唔合格; 幾耐出證書; 即時通知機主
  s7A:
    en: weekly crane inspection; every 7 days; Form 1; competent person; how often to check crane; routine check; who signs weekly form
    zh: 吊機每週檢查; 每7天; 表格一; 合資格的人簽署; 天秤週檢; 吊機幾耐檢查一次; 每星期; 塔吊定期檢查; 邊個簽
  s7B:
    en: automatic safe load indicator; ASLI; overload alarm; cranes over 1 tonne; load moment indicator; is overload cut-out required; load limiter; grab or magnet exempt; small crane
    zh: 安全負荷自動顯示器; 超重警報; 1公噸以上起重機; 力矩限制器; 吊機要唔要裝超載警號; 一噸以下豁免; 抓斗電磁除外; 定期測試
  s7C:
    en: gin wheel support; pulley block hung from beam; chain block anchor; pole strength; hoisting with pulley; rope wheel on scaffold; fixing point
    zh: 滑輪組支承; 吊重輪; 橫樑支柱強度; 掛葫蘆; 用轆吊嘢; 吊點固定; 滑車掛樑
  s7D:
    en: crane stability; overturning; outriggers on soft ground; ballast; rail not an anchor; mobile crane tipping; setting up crane lorry; anchored or weighted
    zh: 吊機穩定; 翻側; 吊車支腳; 壓重物; 路軌不可作錨; 吊雞反車; 防傾覆; 地面鬆軟; 錨定配重
  s7E:
    en: crane anchorage test; Form 2; after erection or relocation; tower crane climbing; 25% overload; loading diagram; retest after moving crane; kentledge; reduced safe load
    zh: 起重機錨定及壓重測試; 表格二; 架設搬位後; 天秤升高; 超載百分之25; 負荷圖; 塔吊安裝後驗收; 移機要唔要再驗; 配重檢驗; 修訂安全負荷
  s7F:
    en: crane counterweight diagram; removable weights; notice of position and amount; ballast block sign; counterweight layout; display on crane
    zh: 起重機配重圖; 可移動壓重; 位置及重量告示; 配重塊擺法; 壓鐵圖; 貼在當眼處
  s7G:
    en: crane in bad weather; typhoon T8; strong wind stop lifting; retest after storm; anchorage check; can crane work in high wind; gale or rainstorm; resume lifting after typhoon
    zh: 惡劣天氣用吊機; 打風天秤; 八號風球; 大風停吊; 颱風後重新測試; 打完風可唔可以即刻吊; 塔吊強風停工; 暴雨; 檢驗錨定壓重
  s7H:
    en: erecting or dismantling tower crane; supervision by competent person; altering crane structure; who supervises crane assembly; jacking up; modifying crane
    zh: 裝拆天秤; 架設拆卸起重機; 合資格的人監督; 塔吊安拆; 邊個監督裝天秤; 頂升加節; 改動結構
  s7I:
    en: tandem lift; two cranes one load; appointed lifting supervisor; multi-crane lift; dual lift; load sharing; each crane within capacity
    zh: 雙機抬吊; 兩部吊機同吊; 委任監督; 多部起重機械; 兩架吊車夾吊; 聯合吊裝; 每部不得超載
  s7J:
    en: securing lifted load; rigging; load slipping; loose bricks in skip; load striking objects; slinging rebar bundle; dropped load; enclosed bucket
    zh: 吊運物件綁穩; 埋碼; 負荷物滑脫; 散料吊斗; 吊物碰撞; 吊鐵綁紮; 吊磚跌落; 捆綁牢固; 吊籠圍封
  s8:
    en: crane slewing clearance; 600 mm passageway; tail swing; crush zone barrier; gap between crane and fence; trapped by counterweight; keep people out
    zh: 吊機旋轉淨空; 600毫米通道; 擺尾夾人; 圍封迴轉範圍; 吊機同圍欄要留幾多位; 回轉安全距離; 禁止進入
  s9:
    en: crane driver or signaller platform; guardrail 900 mm; toe board; safe access; fall over 2 metres; close planked; gap 700 mm
    zh: 起重機操作員平台; 訊號員平台; 護欄900毫米; 踢腳板; 高逾2米; 密鋪; 底護板200毫米; 安全上落
  s10:
    en: crane cab; driver weather protection; clear view; cabin exemptions; must crane have cabin; 1 tonne or less; occasional use
    zh: 吊機駕駛室; 操作員遮擋; 視野; 豁免駕駛艙; 司機室; 一噸以下; 短暫使用; 擋風雨
  s11:
    en: SWL marking on crane; load chart; radius indicator; English and Chinese; identification mark; rated capacity sign; lifting capacity at radius; plant number
    zh: 標明安全操作負荷; 吊重表; 半徑指示器; 中英文; 識別編號; 吊機要寫明吊幾重; 額定起重量標牌; 最大幅度
  s12:
    en: overloading crane; exceed SWL; overload only for test; lifting more than rated capacity; too heavy; maximum weight
    zh: 吊機超載; 超重吊運; 測試時才可超負荷; 可唔可以吊超過負荷; 超過額定起重量; 太重
  s12A:
    en: load left hanging; unattended suspended load; competent person in charge; operator leaves cab; lunch break; hanging overnight
    zh: 吊物懸空; 無人看管; 機手離開; 合資格的人掌管; 吊住嘢去食飯; 重物停留半空; 收工吊住貨
  s13:
    en: Scotch derrick; guy derrick; backstays; guy angles
    zh: 蘇格蘭式人字起重機; 牽索式人字吊臂; 後拉桿; 桅杆吊
  s14:
    en: derricking jib interlock; luffing clutch; pawl and drum
    zh: 俯仰吊臂鎖定; 變幅離合器; 棘爪捲筒
  s15:
    en: dragging load with crane; side pull; vertical lifting only; maximum jib radius; pulling at an angle; towing with hook; over-reach
    zh: 斜拉斜吊; 用吊機拖貨; 只可垂直吊; 最大吊臂半徑; 歪拉斜吊; 打斜扯; 超出幅度; 合資格的人監督
  s15A:
    en: crane operator licence; who may operate crane; age 18; CIC certificate; trainee operator; crane driver qualification; minimum age; power winch operator training
    zh: 吊機牌; 天秤機手資格; 年滿18歲; 操作員證書; 學員受監督; 塔吊司機持證; 揸吊機要咩牌; 幾多歲; 吊車司機操作證; 其他動力起重機械須受訓
  s15B:
    en: banksman; signaller for lifting; blind lift; signaller age; radio communication; when is signalman needed; driver cannot see load; hand signals
    zh: 吊運訊號員; 打手勢指揮; 機手睇唔到吊物; 盲吊; 對講機; 信號工; 幾時要訊號員; 視線受阻; 指揮員年滿18歲; 司索指揮
  s15C:
    en: steam crane; exhaust steam blocks view; winch
    zh: 蒸汽起重機; 蒸汽遮擋視線; 絞車排氣
  s16:
    en: crane brakes; control lever locks and labels; overhead travelling crane; 6 metres from workers; working near crane track; gantry crane warning; load free fall
    zh: 起重機制動器; 控制桿鎖定標示; 天車; 距離工人6米; 橋式起重機軌道旁工作; 剎車; 防吊物下墜; 警告司機
  s17:
    en: crane rope drum; two dead turns; pulley diameter; rope anchored; minimum wraps on winch; wire left on drum; sheave size
    zh: 起重機捲筒; 最少兩圈纜; 滑輪直徑; 鋼絲繩固定; 威也要剩幾多圈; 安全圈數; 絞車鼓
  s18:
    en: sling and shackle examination; every 6 months; Form 6; Form 7; check lifting gear before each use; SWL table; broken wires discard; chain annealing; how often to certify lifting tackle; webbing belt; hook and eyebolt; damaged wire rope
    zh: 驗吊索塞古; 威也; 鏈條吊帶每6個月檢驗; 表格六; 表格七; 每次使用前檢查; 安全負荷表; 鋼絲繩斷絲報廢; 吊具幾耐驗一次; 半年; 卸扣吊鈎; 索具不得超載; 首次使用前測試
  s18A:
    en: multi-leg sling; sling angle; master link; two-leg chain; four-leg bridle; legs spread too wide; joined by shackle or ring
    zh: 多腳吊索; 吊索夾角; 主吊環; 雙肢吊鏈; 四腳鏈; 角度太大超載; 上端用塞古連接
  s18B:
    en: man cage on crane; man basket; lifting people; 900 mm deep; harness and lifeline; can crane lift workers; riding in skip; personnel basket; anti-spin
    zh: 吊機載人; 吊人籠; 吊籠深900毫米; 安全帶救生繩; 可唔可以用天秤吊人; 載人吊籃; 防旋轉傾側; 吊鈎防脫
  s18C:
    en: keep crane certificates 2 years; display certificate in cab; lifting gear records; produce to officer; how long to retain crane records; post latest report; copy on request
    zh: 吊機證書保存2年; 駕駛室展示機紙; 吊具紀錄; 供查閱; 機紙要留幾耐; 證書貼喺邊; 檢驗報告存檔
  s18D:
    en: approved lifting forms; LALG forms; gazetted format
    zh: 起重認可表格; 法定表格; 憲報公布
  s19:
    en: crane owner penalty; fine for uncertified crane; overload fine; unlicensed operator; $400,000; expired certificate penalty; jail for lifting in storm; missed weekly check
    zh: 起重機擁有人罰則; 吊機冇驗罰款; 超載罰款; 無牌機手; 40萬; 證書過期罰幾多; 惡劣天氣吊運監禁; 機主被檢控
  s20:
    en: worker offence in lifting; wilfully endangering near crane; rigger fine; reckless slinger; unsafe act under crane; personal liability
    zh: 工人吊運違例; 故意危害他人; 埋碼員罰款; 吊運時亂嚟; 違章作業; 工人被檢控
  s21:
    en: false crane certificate; examiner penalty; engineer fails to deliver report; engineer signs without testing; $200,000 and jail; late certificate
    zh: 虛假驗機證書; 檢驗員罰則; 工程師不交報告; 冇驗就出機紙; 罰20萬及監禁; 遲交證書
  s22:
    en: false weekly crane form; competent person penalty; not delivering certificate; signing without checking; $200,000 and jail; forged record
    zh: 虛假每週檢查表; 合資格的人罰則; 亂簽表格一; 冇檢查就簽; 罰20萬及監禁; 造假紀錄
  sch1:
    en: proof load procedure; how to load test crane and gear; test method
    zh: 驗證負荷程序; 起重機械測試方法; 試重
  sch1_s1:
    en: winch proof load; 25 per cent overload; derrick test
    zh: 絞車驗證負荷; 捲揚機試重; 超載百分之25
  sch1_s2:
    en: crane proof load; 125% test weight; 20 to 50 tonnes; maximum and minimum radius; how heavy is test load; 25 per cent extra; over 50 tonnes 10 per cent
    zh: 起重機驗證負荷; 吊機試重幾多; 百分之125; 最大最小半徑; 載荷試驗; 20噸以下加百分之25; 20至50噸加5噸; 50噸以上加一成
  sch1_s3:
    en: sling and shackle proof load; twice SWL; pulley block four times; lifting gear test weight; hook ring swivel; multi-sheave block
    zh: 吊索鈎環驗證負荷; 兩倍安全負荷; 滑輪組四倍; 吊具試重幾多倍; 塞古鏈條拉力測試; 單輪多輪滑車
  sch1_s4:
    en: examination after load test; check for damage; strip pulley block
    zh: 試重後檢驗; 檢查損壞; 拆開滑輪
  sch1_s5:
    en: wire rope safety factor 5; breaking load; destructive sample test; factor of safety; one fifth of breaking strength; steel cable capacity
    zh: 鋼絲纜安全系數; 斷裂負荷百分之20; 威也拉斷測試; 鋼絲繩安全係數五倍; 破斷拉力; 抽樣
