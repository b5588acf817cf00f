chapter:
  en: Building (Minor Works) Regulation; Minor Works Control System; MWCS; MW forms; renovation works
  zh: 建築物(小型工程)規例; 小型工程監管制度; 小工程; 裝修工程
provisions:
  s2:
    en: meaning of class I class II class III minor works; meaning of authorized signatory; meaning of type of minor works
    zh: 第I級別第II級別第III級別小型工程定義; 獲授權簽署人定義; 小型工程類型定義
  s3:
    en: what counts as minor works; three classes; difference between Class I II III; minor works control system
    zh: 乜嘢係小型工程; 三個級別; 一二三級點分; 小型工程監管制度
  s4:
    en: what are simplified requirements; simplified procedure
    zh: 簡化規定是甚麼; 簡化程序
  s5:
    en: what are designated exempted works; DEW
    zh: 指定豁免工程是甚麼; 毋須申報的工程
  s10:
    en: apply to be minor works contractor; RMWC registration; individual or company; nominate authorized signatory; get a licence for small building jobs; sole trader Class III only
    zh: 申請註冊小型工程承建商; 考小型工程牌; 個人牌公司牌; 提名獲授權簽署人; 裝修師傅點攞牌; 個人只可申請第三級; 小型工程資質
  s11:
    en: individual Class III contractor requirements; skilled worker; training course; 3 months processing; handyman qualification; trade test; criminal record
    zh: 個人小型工程牌資格; 第III級別; 註冊熟練技工; 認可訓練課程; 三個月審批; 大工可否申請; 要上咩堂; 刑事紀錄
  s12:
    en: company minor works registration requirements; technical director and signatory experience; committee interview; processing time; firm applying for Class I or II; deferred up to 6 months
    zh: 公司小型工程牌資格; 技術董事及簽署人經驗; 委員會面試; 審批時間; 公司申請一二級資質; 押後最多六個月
  s13:
    en: how long minor works registration lasts; 3 years; licence expiry; third anniversary
    zh: 小型工程牌有效期; 三年; 幾耐到期; 註冊有效幾多年
  s14:
    en: renew minor works registration; 4 months to 28 days before expiry; valid while pending; licence running out; when to reapply
    zh: 小型工程牌續期; 幾時續牌; 屆滿前28日; 等候期間仍有效; 細牌就到期; 最早四個月前; 資質延續
  s15:
    en: decision on minor works renewal; renewal refused; processing time
    zh: 小型工程續牌審批; 續期被拒; 幾耐有結果
  s16:
    en: validity of renewed minor works registration; another 3 years
    zh: 續期後有效期; 小型工程牌再三年
  s17:
    en: minor works contractor removed from register; failed to renew
    zh: 小型工程承建商除名; 冇續牌
  s18:
    en: restore expired minor works registration; within 2 years; lapsed licence; reinstate name
    zh: 小型工程牌過期復牌; 兩年內申請恢復; 細牌過咗期; 重新列入名冊
  s19:
    en: decision on restoring minor works registration
    zh: 小型工程復牌審批; 重新列入名冊結果
  s20:
    en: validity of restored minor works registration
    zh: 復牌後有效期; 小型工程牌三年
  s21:
    en: add class type or item; upgrade minor works licence; extend licence scope; do more kinds of work
    zh: 加級別類型或項目; 小型工程牌升級; 加牌; 資質增項; 想做多幾類工程
  s22:
    en: individual adds Class III items; approval criteria
    zh: 個人加第III級別項目; 審批條件
  s23:
    en: company adds type or class; approval criteria
    zh: 公司加類型或級別; 審批條件
  s24:
    en: add authorized signatory; new AS application
    zh: 增加獲授權簽署人; 申請加簽署人
  s25:
    en: approval of additional signatory; AS qualifications
    zh: 額外簽署人審批; 簽署人資格
  s26:
    en: review of refused minor works registration; 28 days
    zh: 小型工程註冊被拒覆核; 28日內要求
  s26A:
    en: appeal minor works registration review; Court of First Instance
    zh: 不服覆核結果; 小型工程註冊向原訟法庭上訴
  s26C:
    en: replacement registration certificate; reissue
    zh: 補發小型工程註冊證明書; 換證
  s27:
    en: which minor works need an AP; Class I needs AP; RSE or RGE for minor works; do I need an architect for small works; registered inspector for repair
    zh: 邊級小型工程要請則師; 第一級別須認可人士; 結構或岩土工程師; 小型工程使唔使搵工程師; 涉及結構; 訂明修葺可用檢驗人員
  s28:
    en: who can carry out minor works; can RGBC do minor works; specialist contractor items; RMWC; what licence must my contractor hold; registered for that class and type
    zh: 邊個可以做小型工程; 大牌可否做小型工程; 專門承建商可做項目; 註冊小型工程承建商; 搵咩牌嘅師傅; 須註冊相應級別類型; 施工資質
  s30:
    en: Class I commencement notice; Form MW01; 7 days before start; photos plans supervision plan; what to submit before Class 1 job; advance notice by AP
    zh: 第一級別小型工程開工通知; MW01表格; 開工前七日; 相片圖則監工計劃書; 一級工程幾時入紙; 認可人士呈交; 開工備案文件
  s31:
    en: Class I completion certificate; Form MW02; 14 days after completion; sign off Class 1 job; as-built drawings and photos
    zh: 第一級別小型工程完工證明; MW02表格; 完工後14日; 一級做完幾時報; 竣工圖及相片; 證明結構安全
  s32:
    en: Class I demolition completion; MW02 for removal works; remaining structure safe
    zh: 第一級別拆卸完工證明; 拆除工程報完工; 餘下構築物安全
  s33:
    en: Class II commencement notice; Form MW03; contractor submits 7 days before; what to submit before Class 2 job; advance notice with photos and plans
    zh: 第二級別小型工程開工通知; MW03表格; 承建商開工前七日呈交; 二級工程幾時入紙; 要交相片圖則; 開工備案
  s34:
    en: Class II completion certificate; Form MW04; 14 days; sign off Class 2 job; as-built drawings and photos
    zh: 第二級別小型工程完工證明; MW04表格; 完工後14日; 二級做完幾時報; 竣工圖及相片; 承建商證明結構安全
  s35:
    en: Class II demolition completion; MW04 for removal works
    zh: 第二級別拆卸完工證明; 拆除工程14日內呈報
  s36:
    en: Class III notification; Form MW05; no advance notice; 14 days after completion; before and after photos; Class 3 paperwork; can we start straight away; report afterwards
    zh: 第三級別小型工程呈報; MW05表格; 毋須事先通知; 完工後14日; 工程前後相片; 三級工程使唔使先報; 做完先入紙; 事後備案
  s37:
    en: who signs minor works plans; contractor signs Class II drawings; structural calculations; who draws submission; AP or RSE for Class I
    zh: 小型工程圖則邊個簽; 承建商簽圖; 結構計算簽署責任; 一級由則師工程師簽; 二三級邊個出圖
  s38:
    en: scale of minor works drawings
    zh: 小型工程圖則比例; 比例尺
  s39:
    en: colouring minor works plans; clear drawings
    zh: 小型工程圖則上色; 清晰區分新舊
  s42:
    en: AP periodic supervision of Class I works; RSE RGE inspections; consultant site visits; no material deviation
    zh: 則師定期監督第一級別小型工程; 工程師視察; 顧問要唔要巡場; 不得嚴重偏離圖則
  s43:
    en: contractor supervision of minor works; keep records 12 months; how long to retain site records; continuous oversight
    zh: 承建商持續監督小型工程; 記錄保存12個月; 監工紀錄留幾耐; 確保按圖施工
  s44:
    en: individual contractor must do the work himself; no subcontracting; can sole trader send workers; pass job to others
    zh: 個人牌須親自施工; 不可判上判; 可唔可以叫伙記做; 不得轉包
  s45:
    en: TCP for Class I minor works; notify BD 7 days; site supervisor for small works; change of TCP
    zh: 小型工程委任適任技術人員; 七日前通知; 一級工程要派監工; 更換後七日內通知
  s46:
    en: BD rejects minor works TCP; insufficient experience
    zh: 拒絕小型工程適任技術人員; 資歷不足
  s47:
    en: stop minor works when TCP leaves
    zh: 適任技術人員離任須停工; 小型工程
  s48:
    en: change contractor or AP in minor works; notify within 7 days; replace builder halfway; new appointment form
    zh: 小型工程中途換承建商或則師; 七日內通知; 轉判頭要報; 變更施工單位; 修訂監工計劃書
  s49:
    en: temporary stand-in AP for minor works; nomination notice
    zh: 小型工程提名暫代專業人士; 通知期限
  s50:
    en: professional ceases minor works appointment; notify BD
    zh: 專業人士停止受委任; 小型工程辭任通知
  s51:
    en: minor works contractor quits or is terminated; certify work done; builder walks off small job; 7 days notice
    zh: 小型工程承建商退場; 證明已做部分; 判頭中途唔做; 七日內交表
  s52:
    en: AP forwards minor works contractor cessation notice
    zh: 則師轉交小型工程承建商離任通知; 七日
  s53:
    en: suspend Class I works without AP or contractor
    zh: 冇則師或承建商須停工; 第一級別小型工程
  s55:
    en: AP gives minor works plans to contractor
    zh: 則師交小型工程圖則予承建商; 副本
  s56:
    en: BD requests information on minor works
    zh: 屋宇署要求小型工程資料; 補交資料
  s57:
    en: keep minor works plans on site; produce to BD; drawings at job location; Class I and II
    zh: 小型工程圖則存放現場; 出示; 一二級工程現場要擺圖; 監工計劃書副本
  s58:
    en: penalty for late minor works submission; failing to submit MW form; level 5 fine; forgot to notify BD; missed 14 day deadline
    zh: 遲交小型工程表格罰則; 冇報小型工程; 第5級罰款; 漏報完工罰幾多; 未通知就開工; 逾期申報處罰
  s59:
    en: BD audit of minor works supervision records
    zh: 屋宇署抽查小型工程監督記錄; 查閱
  s61:
    en: BD acknowledgment is not approval; no waiver of lease; does BD receipt make it legal; lease still applies
    zh: 認收不等於批准; 不豁免地契條款; 收到回條係咪合法; 備案不等於許可
  s62:
    en: Household Minor Works Validation Scheme; Form MW06; who may inspect old air-con frame drying rack canopy; keep old AC bracket; submit within 14 days of inspection
    zh: 家居小型工程檢核計劃; MW06表格; 邊個可以檢核冷氣機架晾衫架簷篷; 舊空調架可否保留; 檢查後14日內呈交
  s62A:
    en: Signboard Validation Scheme; minor amenity features validation; cut-off date 2013 or 2020; revalidation every 5 years; who may inspect; keep existing shop sign; old fence gate or awning safety check
    zh: 招牌檢核計劃; 小型適意設施檢核; 截止日期; 每五年再檢核; 檢查人資格; 舊廣告牌可否保留; 圍牆鐵閘遮篷安全檢查
  sch1:
    en: list of minor works items; which class is my job; slab opening; internal staircase; replace windows; air-con supporting frame; signboard; canopy and awning; drying rack; drain repair; external wall tiles and rendering; concrete repair; subdivided flat block walls and screed; remove illegal structure; fence wall and metal gate; solar panel support; trellis; cladding and curtain wall repair; water tank; ventilation duct
    zh: 小型工程項目清單; 屬於第幾級; 樓板開洞; 室內樓梯; 換鋁窗; 冷氣機支架; 招牌; 簷篷帳篷; 晾衫架; 換渠改渠; 外牆批盪瓦仔; 石屎維修; 劏房間牆加厚地台; 拆僭建; 圍牆鐵閘; 太陽能板支架; 花棚; 幕牆覆蓋層維修; 水缸; 風喉
  sch1_P1_s1:
    en: meaning of display area; meaning of building services installation; meaning of inaccessible roof; meaning of projecting signboard; aggregate length of additional wall
    zh: 展示面積定義; 屋宇裝備裝置定義; 非開放屋頂定義; 伸出式招牌定義; 加建牆壁總長度
  sch1_P1_s1A:
    en: how to measure duct size; cross-sectional dimension
    zh: 風喉尺寸點量; 橫切面尺寸
  sch1_P1_s2:
    en: making good included in minor works item
    zh: 小型工程包括修復; 執修
  sch1_P1_s3:
    en: minor works alteration includes strengthening
    zh: 小型工程改動包括鞏固; 加固
  sch1_P1_s4:
    en: minor works erection includes replacement
    zh: 小型工程豎設包括更換
  sch1_P1_s5:
    en: minor works removal covers unauthorized structures
    zh: 小型工程拆除包括僭建物
  sch1_P1_s6:
    en: alteration includes validation reinforcement
    zh: 改動包括檢核糾正加固工程
  sch1_P2_D1_s1:
    en: Type A Class I items; alteration and addition
    zh: A類型第一級別項目; 改動及加建
  sch1_P2_D1_s2:
    en: Type A Class II items; alteration and addition
    zh: A類型第二級別項目; 改動及加建
  sch1_P2_D1_s3:
    en: Type A Class III items; alteration and addition
    zh: A類型第三級別項目; 改動及加建
  sch1_P2_D2_s4:
    en: Type B Class I items; repair category
    zh: B類型第一級別項目; 修葺工程
  sch1_P2_D2_s5:
    en: Type B Class II items; repair category
    zh: B類型第二級別項目; 修葺工程
  sch1_P2_D2_s6:
    en: Type B Class III items; repair category
    zh: B類型第三級別項目; 修葺工程
  sch1_P2_D3_s7:
    en: Type C Class I items; signboard category
    zh: C類型第一級別項目; 招牌工程
  sch1_P2_D3_s8:
    en: Type C Class II items; signboard category
    zh: C類型第二級別項目; 招牌工程
  sch1_P2_D3_s9:
    en: Type C Class III items; signboard category
    zh: C類型第三級別項目; 招牌工程
  sch1_P2_D4_s10:
    en: Type D Class I items; drainage category
    zh: D類型第一級別項目; 排水工程
  sch1_P2_D4_s11:
    en: Type D Class II items; drainage category
    zh: D類型第二級別項目; 排水工程
  sch1_P2_D4_s12:
    en: Type D Class III items; drainage category
    zh: D類型第三級別項目; 排水工程
  sch1_P2_D5_s13:
    en: Type E Class I items; amenity structures
    zh: E類型第一級別項目; 適意設施
  sch1_P2_D5_s14:
    en: Type E Class II items; amenity structures
    zh: E類型第二級別項目; 適意設施
  sch1_P2_D5_s15:
    en: Type E Class III items; amenity structures
    zh: E類型第三級別項目; 適意設施
  sch1_P2_D6_s16:
    en: Type F Class I items; finishes category
    zh: F類型第一級別項目; 飾面工程
  sch1_P2_D6_s17:
    en: Type F Class II items; finishes category
    zh: F類型第二級別項目; 飾面工程
  sch1_P2_D6_s18:
    en: Type F Class III items; finishes category
    zh: F類型第三級別項目; 飾面工程
  sch1_P2_D7_s19:
    en: Type G Class I items; demolition category
    zh: G類型第一級別項目; 拆卸工程
  sch1_P2_D7_s20:
    en: Type G Class II items; demolition category
    zh: G類型第二級別項目; 拆卸工程
  sch1_P2_D7_s21:
    en: Type G Class III items; demolition category
    zh: G類型第三級別項目; 拆卸工程
  sch1_P2_D8_s22:
    en: Type H Class I items; indoor ventilation system
    zh: H類型第一級別項目; 室內通風系統
  sch1_P2_D8_s23:
    en: Type H Class II items; indoor ventilation system; fire damper
    zh: H類型第二級別項目; 室內通風系統; 防火閘
  sch2:
    en: list of designated exempted works; no submission needed; small slab hole 150 mm; fibreglass water tank; low fence wall; shallow excavation 300 mm; small signboard; low canopy or drying rack; roof waterproofing; window grille
    zh: 指定豁免工程清單; 唔使報屋宇署; 樓板鑽細孔; 玻璃纖維水缸; 矮圍牆; 淺挖掘; 細招牌; 低位簷篷晾衫架; 天台防水; 窗花
  sch2_P1_s1:
    en: terms used for exempted works; signboard display area
    zh: 豁免工程用詞定義; 招牌展示面積
  sch2_P1_s2:
    en: making good included in exempted works
    zh: 豁免工程包括修復
  sch2_P1_s3:
    en: exempted alteration includes strengthening
    zh: 豁免改動包括鞏固
  sch2_P1_s4:
    en: exempted erection includes replacement
    zh: 豁免豎設包括更換
  sch2_P1_s5:
    en: exempted removal covers unauthorized structures
    zh: 豁免拆除包括僭建物
  sch3:
    en: which unauthorized structures can be validated; size limits; air-con frame 600 mm; drying rack 750 mm; canopy 500 mm; existing signboards
    zh: 邊啲僭建可以檢核; 尺寸上限; 違例冷氣機架; 違例晾衫架; 違例簷篷; 現存招牌
  sch3_P1_s1:
    en: terms used for validation; meaning of unauthorized
    zh: 檢核用詞定義; 違例定義
